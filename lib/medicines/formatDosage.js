import { formatWithUnit } from '../values/formatWithUnit';

/** Formats the amount of a dosage or dose: "500 mg". */
export function formatAmount({ amount, unit }, formatter) {
  return formatWithUnit(formatter.formatNumber(amount), unit);
}

/** Formats the amount with the frequency in the user's words: "500 mg, twice a day". */
export function formatDosage(dosage, formatter) {
  return [formatAmount(dosage, formatter), dosage.frequency].filter(Boolean).join(', ');
}

/** Formats a dose with its medicine: "Naproxen 500 mg". */
export function formatDose(dose, formatter) {
  return `${dose.medicineName} ${formatAmount(dose, formatter)}`;
}
