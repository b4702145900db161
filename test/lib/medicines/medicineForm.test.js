import fc from 'fast-check';

import { addDays } from '../../../lib/dates';
import { createMedicineForm, parseMedicineForm } from '../../../lib/medicines/medicineForm';
import { createLocalization } from '../../support/localization';

const TODAY = '2027-01-14';
const { formatter } = createLocalization();

function createMedicine(...periods) {
  const dosages = periods.map(([amount, startDate, endDate]) => ({
    amount,
    unit: 'mg',
    frequency: '',
    startDate,
    endDate,
  }));
  return { name: 'Colchicine', kind: 'regular', dosages };
}

function editMedicine(medicine, changes) {
  const form = { ...createMedicineForm(medicine, TODAY, formatter), ...changes };
  return parseMedicineForm(form, medicine, '.');
}

test('a changed dose keeps the earlier dose with its dates', () => {
  const { fields } = editMedicine(createMedicine([1, '2026-06-01', null]), { amount: '1,5' });

  expect(fields).toEqual(createMedicine([1, '2026-06-01', '2027-01-13'], [1.5, TODAY, null]));
});

test('a correction replaces the dose', () => {
  const medicine = createMedicine([10, '2026-06-01', null]);

  const { fields } = editMedicine(medicine, { amount: '1', isCorrection: true });

  expect(fields).toEqual(createMedicine([1, '2026-06-01', null]));
});

test('a second change on the same day replaces the first', () => {
  const medicine = createMedicine([1, '2026-06-01', '2027-01-13'], [15, TODAY, null]);

  const { fields } = editMedicine(medicine, { amount: '1.5' });

  expect(fields).toEqual(createMedicine([1, '2026-06-01', '2027-01-13'], [1.5, TODAY, null]));
});

test('moving the date of a change moves the end of the earlier dose', () => {
  const medicine = createMedicine([1, '2026-06-01', '2026-12-31'], [2, '2027-01-01', null]);

  const { fields } = editMedicine(medicine, { startDate: '2027-01-05' });

  expect(fields).toEqual(createMedicine([1, '2026-06-01', '2027-01-04'], [2, '2027-01-05', null]));
});

test('a restart keeps the gap after the last day', () => {
  const medicine = createMedicine([1, '2026-06-01', '2026-09-30']);

  const { fields } = editMedicine(medicine, { isRestart: true, endDate: null });

  expect(fields).toEqual(createMedicine([1, '2026-06-01', '2026-09-30'], [1, TODAY, null]));
});

test.each([
  [{ name: ' ' }, 'name', 'medicines.errors.nameRequired'],
  [{ amount: '0' }, 'amount', 'medicines.errors.amountRequired'],
  [{ amount: '1,250' }, 'amount', 'values.errors.ambiguousSeparator'],
  [{ unit: '' }, 'unit', 'medicines.errors.unitRequired'],
  [{ endDate: '2026-05-31' }, 'endDate', 'medicines.errors.endBeforeStart'],
  [{ amount: '2', changeDate: '2026-05-31' }, 'startDate', 'medicines.errors.beforeEarlierDose'],
])('%j is refused at the field %s', (changes, fieldName, expectedKey) => {
  const { errors } = editMedicine(createMedicine([1, '2026-06-01', null]), changes);

  expect(errors[fieldName].key).toBe(expectedKey);
});

test('no sequence of edits makes periods overlap', () => {
  const date = fc.integer({ min: 0, max: 20 }).map((dayCount) => addDays(TODAY, dayCount));
  const edit = fc.record(
    {
      amount: fc.constantFrom('1', '2'),
      startDate: date,
      changeDate: date,
      endDate: fc.option(date),
      isCorrection: fc.boolean(),
      isRestart: fc.boolean(),
    },
    { requiredKeys: [] },
  );
  fc.assert(
    fc.property(fc.array(edit), (edits) => {
      const { dosages } = edits.reduce(
        (medicine, changes) => editMedicine(medicine, changes).fields ?? medicine,
        createMedicine([1, TODAY, null]),
      );

      const overlapping = dosages.filter(
        (dosage, index) => index > 0 && !(dosages[index - 1].endDate < dosage.startDate),
      );
      expect(overlapping).toEqual([]);
    }),
  );
});
