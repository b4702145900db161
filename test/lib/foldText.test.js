import { foldText } from '../../lib/foldText';

test.each([
  ['ÜBELKEIT', 'übelkeit'],
  ['U\u0308belkeit', 'übelkeit'],
  ['Fuß', 'fuss'],
  ['ГОЛОВА', 'голова'],
  ['ΠΌΝΟΣ', 'πόνοσ'],
  ['İlaç', 'ilaç'],
  [' two \n words ', 'two words'],
])('foldText folds %j to %j', (text, expectedText) => {
  expect(foldText(text)).toBe(expectedText);
});
