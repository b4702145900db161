import { createEvaluation, createLabResult, createMedicine } from '../../support/evaluation';

const listSeries = (...findings) => createEvaluation({ findings }).labSeries;
const listChanges = (medicine) =>
  createEvaluation({ medicines: [medicine] }).medicineChanges.map(({ type, date }) => [type, date]);

test('one analyte in two units is two series', () => {
  const series = listSeries(
    createLabResult('2027-01-08', { value: 3 }, { value: 0.3, unit: 'mg/dL' }),
  );

  expect(series.map(({ unit }) => unit)).toEqual(['mg/L', 'mg/dL']);
});

test('"crp" and "CRP " are one series', () => {
  const series = listSeries(
    createLabResult('2027-01-08', { name: 'crp', value: 3 }),
    createLabResult('2027-01-10', { name: 'CRP ', value: 4 }),
  );

  expect(series).toMatchObject([{ name: 'CRP', points: [{ value: 3 }, { value: 4 }] }]);
});

test('against 0–5, 5 and <0.5 are inside, 12 is above and <10 has no flag', () => {
  const labValues = [
    { value: 5 },
    { value: 0.5, comparator: '<' },
    { value: 12 },
    { value: 10, comparator: '<' },
  ];

  const [series] = listSeries(createLabResult('2027-01-08', ...labValues));

  expect(series.points.map((point) => point.flag)).toEqual(['inside', 'inside', 'above', null]);
});

test('a series whose latest value is flagged comes first', () => {
  const series = listSeries(
    createLabResult('2027-01-08', { name: 'SAA', value: 40 }),
    createLabResult('2027-01-12', { value: 1 }),
  );

  expect(series.map(({ name }) => name)).toEqual(['SAA', 'CRP']);
});

test('a dosage that directly follows another is one change', () => {
  const medicine = createMedicine(
    'Colchicine',
    ['2026-01-01', '2027-01-09', 1],
    ['2027-01-10', null, 2],
  );

  expect(listChanges(medicine)).toEqual([['changed', '2027-01-10']]);
});

test('a pause is a stop and a start', () => {
  const medicine = createMedicine(
    'Colchicine',
    ['2026-01-01', '2027-01-09', 1],
    ['2027-01-12', null, 1],
  );

  expect(listChanges(medicine)).toEqual([
    ['started', '2027-01-12'],
    ['stopped', '2027-01-09'],
  ]);
});

test('the current medicines are those of the last day of the period', () => {
  const { currentMedicines } = createEvaluation({
    range: { startDate: '2026-06-01', endDate: '2026-06-30' },
    medicines: [
      createMedicine('Colchicine', ['2026-01-01', '2026-06-30', 1], ['2026-07-01', null, 2]),
      createMedicine('Naproxen', ['2026-01-01', '2026-06-29', 500]),
    ],
  });

  expect(currentMedicines).toMatchObject([{ name: 'Colchicine', dosage: { amount: 1 } }]);
});
