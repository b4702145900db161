import { getRepeatedInputs, hasUnsavedChanges } from '../../../lib/diary/entryForm';

const savedForm = { inputs: { pain: 0 }, note: '' };

test.each([
  [{ inputs: { pain: 0, weight: '', areas: [] }, note: '' }, false],
  [{ inputs: { pain: 1 }, note: '' }, true],
  [{ inputs: { pain: null }, note: '' }, true],
  [{ inputs: { pain: 0, taken: false }, note: '' }, true],
  [{ inputs: { pain: 0 }, note: 'Tired' }, true],
])('hasUnsavedChanges for %j is %s', (form, expectedResult) => {
  expect(hasUnsavedChanges(form, savedForm)).toBe(expectedResult);
});

test('getRepeatedInputs omits options that were archived since', () => {
  const options = [
    { code: 'head', isArchived: false },
    { code: 'belly', isArchived: true },
  ];
  const modules = [
    { id: 'area', fieldType: 'choice', isRepeatable: true, options },
    { id: 'areas', fieldType: 'multichoice', isRepeatable: true, options },
  ];

  expect(getRepeatedInputs(modules, {}, { area: 'belly', areas: ['head', 'belly'] })).toEqual({
    areas: ['head'],
  });
});

test('getRepeatedInputs does not replace the answer 0', () => {
  const modules = ['pain', 'mood'].map((id) => ({ id, fieldType: 'scale', isRepeatable: true }));

  expect(getRepeatedInputs(modules, { pain: 0 }, { pain: 7, mood: 4 })).toEqual({ mood: 4 });
});
