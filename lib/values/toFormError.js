/**
 * The error of one form field. Its message is t(error.key, error).
 * @typedef {{key: string} & Record<string, string | number>} FormError
 */

/**
 * @param {import('./parseNumber').InputError} inputError
 * @returns {FormError}
 */
export function toFormError(inputError) {
  return { ...inputError, key: `values.errors.${inputError.code}` };
}
