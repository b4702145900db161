import { appendDosage, removeLastDosage } from './dosages';
import { parseAmount } from './parseAmount';

/**
 * @typedef {object} MedicineForm
 * @property {string} name
 * @property {'regular' | 'as_needed'} kind
 * @property {string} amount The typed text.
 * @property {string} unit
 * @property {string} frequency
 * @property {string} startDate The start of the last stored period, or of a new medicine.
 * @property {string} changeDate The start of the period that a dose change or restart adds.
 * @property {string | null} endDate
 * @property {boolean} isCorrection A changed dose overwrites the last period.
 * @property {boolean} isRestart A stopped medicine gets a new period.
 */

/** @returns {MedicineForm} */
export function createMedicineForm(medicine, today, formatter) {
  const lastDosage = medicine?.dosages.at(-1);
  return {
    name: medicine?.name ?? '',
    kind: medicine?.kind ?? 'regular',
    amount: lastDosage ? formatter.formatNumber(lastDosage.amount) : '',
    unit: lastDosage?.unit ?? 'mg',
    frequency: lastDosage?.frequency ?? '',
    startDate: lastDosage?.startDate ?? today,
    changeDate: today,
    endDate: lastDosage?.endDate ?? null,
    isCorrection: false,
    isRestart: false,
  };
}

export function isDoseChanged(form, medicine, decimalSeparator) {
  if (!medicine) return false;
  const { amount, unit, frequency } = medicine.dosages.at(-1);
  return (
    parseAmount(form.amount, decimalSeparator).value !== amount ||
    form.unit.trim() !== unit ||
    form.frequency.trim() !== frequency
  );
}

export function isPeriodAdded(form, medicine, decimalSeparator) {
  return form.isRestart || (isDoseChanged(form, medicine, decimalSeparator) && !form.isCorrection);
}

/**
 * @param {MedicineForm} form
 * @param {import('../../db/medicines').Medicine | null} medicine The stored state.
 * @returns {{errors: Record<string, {key: string}>} | {fields: object}} fields has name, kind and
 *   dosages, of which the last has no id yet.
 */
export function parseMedicineForm(form, medicine, decimalSeparator) {
  const storedDosages = medicine?.dosages ?? [];
  const isAdded = isPeriodAdded(form, medicine, decimalSeparator);
  const earlierDosages = isAdded ? storedDosages : removeLastDosage(storedDosages);
  const startDate = isAdded ? form.changeDate : form.startDate;
  const amount = parseAmount(form.amount, decimalSeparator);
  const dosage = {
    amount: amount.value,
    unit: form.unit.trim(),
    frequency: form.frequency.trim(),
    startDate,
    endDate: form.endDate,
  };
  const name = form.name.trim();

  const errors = {};
  if (name === '') errors.name = { key: 'medicines.errors.nameRequired' };
  if (amount.error) errors.amount = amount.error;
  if (dosage.unit === '') errors.unit = { key: 'medicines.errors.unitRequired' };
  if (earlierDosages.some((earlierDosage) => startDate < earlierDosage.startDate)) {
    errors.startDate = { key: 'medicines.errors.beforeEarlierDose' };
  }
  if (form.endDate !== null && form.endDate < startDate) {
    errors.endDate = { key: 'medicines.errors.endBeforeStart' };
  }
  if (Object.keys(errors).length > 0) return { errors };

  return { fields: { name, kind: form.kind, dosages: appendDosage(earlierDosages, dosage) } };
}
