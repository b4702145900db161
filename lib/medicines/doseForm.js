import { sort } from 'd3-array';

import { changeTimestamp } from '../findings/findingTimes';
import { getDatePart, getTimePart } from '../timestamps';
import { findDosageOnDate, isMedicineStopped } from './dosages';
import { parseAmount } from './parseAmount';

/**
 * @typedef {object} DoseForm
 * @property {string} medicineId
 * @property {string} amount The typed text.
 * @property {string} unit
 * @property {string} date
 * @property {string} time
 * @property {string} lotNumber
 */

/**
 * Returns the dose that one tap records: the amount last taken, or the amount that the user
 * entered for the medicine if it has not been taken after that dosage's first day. A dose on that
 * day can precede the change.
 */
export function getRepeatDose(medicine, latestDoses, date) {
  const dosage = findDosageOnDate(medicine, date) ?? medicine.dosages.at(-1);
  const latestDose = latestDoses.find((dose) => dose.medicineId === medicine.id);
  const isLatestDoseCurrent = latestDose && getDatePart(latestDose.takenAt) > dosage.startDate;
  const { amount, unit } = isLatestDoseCurrent ? latestDose : dosage;
  return { medicineId: medicine.id, medicineName: medicine.name, amount, unit };
}

/** Lists the repeat dose of each medicine that is not stopped, most recently taken first. */
export function listRepeatDoses(medicines, latestDoses, today) {
  const takenMedicines = latestDoses.map((dose) =>
    medicines.find((medicine) => medicine.id === dose.medicineId),
  );
  return [...new Set([...takenMedicines, ...medicines])]
    .filter((medicine) => !isMedicineStopped(medicine, today))
    .map((medicine) => getRepeatDose(medicine, latestDoses, today));
}

/** Like listRepeatDoses, with the as-needed medicines first. */
export function listEpisodeRepeatDoses(medicines, latestDoses, today) {
  const isRegular = ({ medicineId }) =>
    medicines.find((medicine) => medicine.id === medicineId).kind === 'regular';
  return sort(listRepeatDoses(medicines, latestDoses, today), (dose) => Number(isRegular(dose)));
}

/** Returns the repeat of episodeDose, or null if episodeDose is null or its medicine is stopped. */
export function findEpisodeRepeatDose(medicines, episodeDose, today) {
  const medicine = medicines.find(({ id }) => id === episodeDose?.medicineId);
  if (!medicine || isMedicineStopped(medicine, today)) return null;
  return getRepeatDose(medicine, [episodeDose], today);
}

/** @returns {DoseForm} */
export function createDoseForm({ medicineId, amount, unit, takenAt, lotNumber = '' }, formatter) {
  return {
    medicineId,
    amount: formatter.formatNumber(amount),
    unit,
    date: getDatePart(takenAt),
    time: getTimePart(takenAt),
    lotNumber,
  };
}

/**
 * @param {DoseForm} form
 * @param {object} context An initialTakenAt from another time zone keeps its UTC offset.
 * @returns {{errors: Record<string, {key: string}>} | {fields: object}}
 */
export function parseDoseForm(form, { initialTakenAt, now, timeZone, decimalSeparator }) {
  const amount = parseAmount(form.amount, decimalSeparator);
  const unit = form.unit.trim();
  const takenAt = changeTimestamp(initialTakenAt, { date: form.date, time: form.time }, timeZone);

  const errors = {};
  if (amount.error) errors.amount = amount.error;
  if (unit === '') errors.unit = { key: 'medicines.errors.unitRequired' };
  if (Date.parse(takenAt) > now) errors.time = { key: 'medicines.errors.inFuture' };
  if (Object.keys(errors).length > 0) return { errors };

  const lotNumber = form.lotNumber.trim();
  return {
    fields: { medicineId: form.medicineId, amount: amount.value, unit, takenAt, lotNumber },
  };
}
