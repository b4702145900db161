import { FieldCard } from '../../../components/form/FieldCard';
import { enterText, pressRadio } from '../../support/controls';
import { renderEditor } from '../../support/diaryScreens';

// Every field renders one FieldCard, so the calls of the real component count the field renders.
jest.mock('../../../components/form/FieldCard', () => ({
  FieldCard: jest.fn(jest.requireActual('../../../components/form/FieldCard').FieldCard),
}));

test.each([
  ['pain', () => pressRadio('Pain 6')],
  ['weight_kg', () => enterText('Weight', '70')],
  ['note', () => enterText('Note', 'Tired')],
])('changing %s renders no other field', async (moduleKey, changeField) => {
  await renderEditor({
    dailyItems: ['pain', 'fatigue', 'weight_kg', 'episode', 'eating', 'sleep', 'free_note'],
    entries: { '2027-01-13': { pain: 3, fatigue: 5 } },
  });
  FieldCard.mockClear();

  await changeField();

  expect(FieldCard.mock.calls.map(([props]) => props.module.key)).toEqual([moduleKey]);
});
