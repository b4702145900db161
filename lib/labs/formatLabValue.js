import { formatWithUnit } from '../values/formatWithUnit';
import { MAX_FRACTION_DIGITS } from '../values/parseNumber';

const COMPARATOR_SYMBOLS = { '<': '<', '<=': '≤', '>': '>', '>=': '≥' };

export function formatLabNumber(number, formatter) {
  return formatter.formatNumber(number, MAX_FRACTION_DIGITS);
}

/** Formats the comparator, value and unit, without the name: "<0.5 mg/L". */
export function formatLabValue({ comparator, value, unit }, formatter) {
  const symbol = COMPARATOR_SYMBOLS[comparator] ?? '';
  return formatWithUnit(symbol + formatLabNumber(value, formatter), unit);
}

/** Formats the reference range as "0–5", "≤5" or "≥3". Returns null if it has no bound. */
export function formatLabRange({ refLow, refHigh }, formatter) {
  if (refLow === null && refHigh === null) return null;
  if (refLow === null) return `≤${formatLabNumber(refHigh, formatter)}`;
  if (refHigh === null) return `≥${formatLabNumber(refLow, formatter)}`;
  return `${formatLabNumber(refLow, formatter)}–${formatLabNumber(refHigh, formatter)}`;
}

/** Formats the name with the value: "CRP <0.5 mg/L". */
export function formatNamedLabValue(labValue, formatter) {
  return `${labValue.name} ${formatLabValue(labValue, formatter)}`;
}
