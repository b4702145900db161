import { addDays } from '../dates';

/** Returns the dosage that applies on date, or undefined outside every period. */
export function findDosageOnDate(medicine, date) {
  return medicine.dosages.find(
    ({ startDate, endDate }) => startDate <= date && (endDate === null || date <= endDate),
  );
}

export function isMedicineStopped(medicine, today) {
  const { endDate } = medicine.dosages.at(-1);
  return endDate !== null && endDate < today;
}

/**
 * Appends dosage, and ends the last period on the day before, unless it has ended earlier. A last
 * period that starts on the same day is replaced.
 */
export function appendDosage(dosages, dosage) {
  const lastDosage = dosages.at(-1);
  if (!lastDosage) return [dosage];
  if (lastDosage.startDate === dosage.startDate) return [...dosages.slice(0, -1), dosage];

  const hasEnded = lastDosage.endDate !== null && lastDosage.endDate < dosage.startDate;
  const endDate = hasEnded ? lastDosage.endDate : addDays(dosage.startDate, -1);
  return [...dosages.slice(0, -1), { ...lastDosage, endDate }, dosage];
}

/** Removes the last period. A period that it followed without a gap is open again. */
export function removeLastDosage(dosages) {
  const [previousDosage, lastDosage] = dosages.slice(-2);
  if (!lastDosage) return [];

  const wasContinued = addDays(previousDosage.endDate, 1) === lastDosage.startDate;
  const endDate = wasContinued ? null : previousDosage.endDate;
  return [...dosages.slice(0, -2), { ...previousDosage, endDate }];
}
