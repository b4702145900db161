import { sort } from 'd3-array';
import { addDays, countDaysBetween } from '../dates';
import { findDosageOnDate } from '../medicines/dosages';

/**
 * date is the first day of the new dosage, or for 'stopped' the last day of the old one.
 * @typedef {object} MedicineChange
 * @property {'started' | 'changed' | 'stopped'} type
 * @property {string} date
 * @property {number} dayIndex
 * @property {string} name
 * @property {object} dosage
 * @property {object} [previousDosage] Only for 'changed'.
 */

function isContinuedBy(dosage, nextDosage) {
  return dosage.endDate !== null && nextDosage.startDate <= addDays(dosage.endDate, 1);
}

function listChanges({ name, dosages }) {
  return dosages.flatMap((dosage, index) => {
    const previousDosage = dosages[index - 1];
    const nextDosage = dosages[index + 1];
    const start =
      previousDosage && isContinuedBy(previousDosage, dosage)
        ? { type: 'changed', date: dosage.startDate, name, dosage, previousDosage }
        : { type: 'started', date: dosage.startDate, name, dosage };
    const isStopped = dosage.endDate !== null && !(nextDosage && isContinuedBy(dosage, nextDosage));
    return isStopped ? [start, { type: 'stopped', date: dosage.endDate, name, dosage }] : [start];
  });
}

/** @returns {MedicineChange[]} The changes within range, newest first. */
export function listMedicineChanges(medicines, { startDate, endDate }) {
  const changes = medicines
    .flatMap(listChanges)
    .filter(({ date }) => date >= startDate && date <= endDate)
    .map((change) => ({ ...change, dayIndex: countDaysBetween(startDate, change.date) }));
  return sort(changes, (change) => change.dayIndex).reverse();
}

/**
 * Lists the medicines that have a dosage on date.
 * @param {Record<string, number>} doseCounts The number of doses taken, by medicine ID.
 */
export function listCurrentMedicines(medicines, doseCounts, date) {
  return medicines.flatMap((medicine) => {
    const { id, name, kind } = medicine;
    const dosage = findDosageOnDate(medicine, date);
    return dosage ? { id, name, kind, dosage, doseCount: doseCounts[id] ?? 0 } : [];
  });
}
