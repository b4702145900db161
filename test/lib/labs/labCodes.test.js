import { ANALYTES_BY_CONDITION, LAB_ANALYTES, LAB_UNITS } from '../../../constants/labCatalog';
import { findLabCodes, getLabSeriesKey } from '../../../lib/labs/labCodes';

function countSeries(...pairs) {
  return new Set(pairs.map(([name, unit]) => getLabSeriesKey({ name, unit }))).size;
}

test('CRP in mg/L and in mg/dL are two series', () => {
  expect(countSeries(['CRP', 'mg/L'], ['CRP', 'mg/dL'])).toBe(2);
});

test('case and spacing do not split a series', () => {
  expect(countSeries(['crp', 'mg/l'], ['CRP ', 'mg / L'])).toBe(1);
});

test('the English and German name of an analyte are one series', () => {
  expect(countSeries(['Creatinine', 'µmol/L'], ['Kreatinin', 'umol/l'])).toBe(1);
});

test('findLabCodes returns the codes of a catalog name and unit', () => {
  expect(findLabCodes({ name: 'HÄMOGLOBIN', unit: 'g/dl' })).toEqual({
    analyte: 'haemoglobin',
    unit: 'g_dl',
  });
});

test.each([
  ['Dr. Weber’s test', 'mg/L'],
  ['CRP', 'drops'],
  ['constructor', '%'],
])('findLabCodes returns null for %s in %s', (name, unit) => {
  expect(findLabCodes({ name, unit })).toBeNull();
});

test('every catalog name and unit resolves to its own codes', () => {
  for (const [analyte, { names, aliases = [], units }] of Object.entries(LAB_ANALYTES)) {
    for (const name of [names.en, names.de, ...aliases]) {
      const codes = units.map((unit) => findLabCodes({ name, unit: LAB_UNITS[unit][0] }));

      expect(codes).toEqual(units.map((unit) => ({ analyte, unit })));
    }
  }
});

test('the starter sets suggest only catalog analytes', () => {
  const codes = Object.values(ANALYTES_BY_CONDITION).flat();

  expect(codes.filter((code) => !(code in LAB_ANALYTES))).toEqual([]);
});
