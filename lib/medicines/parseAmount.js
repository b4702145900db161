import { parseNumber } from '../values/parseNumber';
import { toFormError } from '../values/toFormError';

/** @returns {{value: number} | {error: import('../values/toFormError').FormError}} */
export function parseAmount(text, decimalSeparator) {
  const { value, error } = parseNumber(text, decimalSeparator);
  if (error) return { error: toFormError(error) };
  return value > 0 ? { value } : { error: { key: 'medicines.errors.amountRequired' } };
}
