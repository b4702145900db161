import { getRepeatDose, listRepeatDoses, parseDoseForm } from '../../../lib/medicines/doseForm';

const TODAY = '2027-01-14';

function createMedicine(id, dosage) {
  const defaults = { amount: 500, unit: 'mg', startDate: '2026-06-01', endDate: null };
  return { id, name: id, dosages: [{ ...defaults, ...dosage }] };
}

function parseDose(changes) {
  const form = { amount: '500', unit: 'mg', date: '2027-01-10', time: '08:00', lotNumber: '' };
  return parseDoseForm(
    { ...form, ...changes },
    {
      initialTakenAt: '2027-01-10T08:00:42+09:00',
      now: new Date('2027-01-14T10:00:00+01:00'),
      timeZone: 'Europe/Berlin',
      decimalSeparator: '.',
    },
  );
}

const LAST_DOSE = {
  medicineId: 'b',
  takenAt: '2027-01-02T08:00:00+01:00',
  amount: 250,
  unit: 'mg',
};

test('the repeat dose is the amount last taken', () => {
  expect(getRepeatDose(createMedicine('b'), [LAST_DOSE], TODAY).amount).toBe(250);
});

test('the repeat dose follows a dose change made since the last dose', () => {
  const medicine = createMedicine('b', { amount: 750, startDate: '2027-01-10' });

  expect(getRepeatDose(medicine, [LAST_DOSE], TODAY).amount).toBe(750);
});

test('the repeat dose follows a dose change made on the day of the last dose', () => {
  const medicine = createMedicine('b', { amount: 750, startDate: '2027-01-02' });

  expect(getRepeatDose(medicine, [LAST_DOSE], TODAY).amount).toBe(750);
});

test('the medicine taken last is offered first', () => {
  const doses = listRepeatDoses([createMedicine('a'), createMedicine('b')], [LAST_DOSE], TODAY);

  expect(doses.map((dose) => dose.medicineId)).toEqual(['b', 'a']);
});

test('a stopped medicine is not offered', () => {
  expect(listRepeatDoses([createMedicine('a', { endDate: '2027-01-13' })], [], TODAY)).toEqual([]);
});

test('a medicine is still offered on its last day', () => {
  const doses = listRepeatDoses([createMedicine('a', { endDate: TODAY })], [], TODAY);

  expect(doses).toMatchObject([{ medicineId: 'a' }]);
});

test('an unedited time keeps the offset at which it was recorded', () => {
  expect(parseDose({ amount: '250' }).fields.takenAt).toBe('2027-01-10T08:00:42+09:00');
});

test('a time that is corrected in another time zone keeps its offset', () => {
  expect(parseDose({ time: '08:05' }).fields.takenAt).toBe('2027-01-10T08:05:00+09:00');
});

test('a time that is in the future at its offset is refused', () => {
  const { errors } = parseDose({ date: TODAY, time: '18:01' });

  expect(errors).toEqual({ time: { key: 'medicines.errors.inFuture' } });
});
