import { parseNumber } from '../values/parseNumber';

/** @returns {{value: number} | {error: {key: string}}} The message is t(error.key, error). */
export function parseAmount(text, decimalSeparator) {
  const { value, error } = parseNumber(text, decimalSeparator);
  if (error) return { error: { ...error, key: `values.errors.${error.code}` } };
  return value > 0 ? { value } : { error: { key: 'medicines.errors.amountRequired' } };
}
