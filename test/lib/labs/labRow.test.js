import { changeLabRow, createLabRow, parseLabRow } from '../../../lib/labs/labRow';
import {
  listLabSuggestions,
  suggestLabNames,
  suggestLabUnits,
} from '../../../lib/labs/labSuggestions';
import { createLocalization } from '../../support/localization';

const { formatter } = createLocalization('de');
const HISTORY = [
  { name: 'CRP', unit: 'mg/dL', refLow: null, refHigh: 0.5 },
  { name: 'crp', unit: 'mg/dl', refLow: 0, refHigh: 1 },
  { name: 'Vitamin D', unit: 'ng/mL', refLow: 30, refHigh: 100 },
];
const SUGGESTIONS = listLabSuggestions(HISTORY, 'familial_mediterranean_fever', 'de');

function createEditedRow(...edits) {
  return edits.reduce(
    (row, [field, text]) => changeLabRow(row, field, text, SUGGESTIONS, formatter),
    createLabRow('row'),
  );
}

test('a name recalls its last unit and range', () => {
  expect(createEditedRow(['name', 'crp '])).toMatchObject({
    unit: 'mg/dL',
    refLow: '',
    refHigh: '0,5',
    isRangeRecalled: true,
  });
});

test('a recalled range does not carry over to another unit', () => {
  expect(createEditedRow(['name', 'CRP'], ['unit', 'mg/L'])).toMatchObject({
    refHigh: '',
    isRangeRecalled: false,
  });
});

test('a recalled unit and range do not carry over to another name', () => {
  expect(createEditedRow(['name', 'Vitamin D'], ['name', 'Vitamin D3'])).toMatchObject({
    unit: '',
    refLow: '',
  });
});

test('a name never replaces a typed unit or range', () => {
  expect(createEditedRow(['unit', 'mg/dl'], ['refHigh', '2'], ['name', 'CRP'])).toMatchObject({
    unit: 'mg/dl',
    refHigh: '2',
  });
});

test('names are suggested from the history, then from the starter set', () => {
  const row = createLabRow('row');

  expect(suggestLabNames(SUGGESTIONS, row, [row, { name: 'SAA' }])).toEqual([
    'CRP',
    'Vitamin D',
    'BSG',
    'Kreatinin',
  ]);
});

test('typed text is completed from the whole catalog', () => {
  const row = createEditedRow(['name', 'HÄMO']);

  expect(suggestLabNames(SUGGESTIONS, row, [row])).toEqual(['Hämoglobin']);
});

test('the units of an analyte are suggested, the last used one first', () => {
  expect(suggestLabUnits(SUGGESTIONS, createEditedRow(['name', 'CRP']))).toEqual(['mg/dL', 'mg/L']);
});

test.each([
  [{ name: ' ' }, 'name', 'labs.errors.nameRequired'],
  [{ result: '<' }, 'result', 'labs.errors.valueRequired'],
  [{ result: '12abc' }, 'result', 'values.errors.notANumber'],
  [{ refLow: '6', refHigh: '5' }, 'refLow', 'labs.errors.rangeReversed'],
  [{ refHigh: '1.250' }, 'refHigh', 'values.errors.ambiguousSeparator'],
])('parseLabRow reports %j at %s', (fields, field, key) => {
  const row = { ...createLabRow('row'), name: 'CRP', result: '12', ...fields };

  expect(parseLabRow(row, ',').errors).toEqual({ [field]: expect.objectContaining({ key }) });
});
