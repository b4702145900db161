// Within these limits a double keeps every digit, and String(value) uses no exponent.
export const MAX_FRACTION_DIGITS = 6;
const MAX_INTEGER_DIGITS = 9;

const NUMBER_PATTERN = /^([-−+]?)(\d*)(?:([.,])(\d*))?$/;
const FIRST_DIGIT_GROUP_PATTERN = /^[1-9]\d{0,2}$/;

/**
 * The message of an error is t(`values.errors.${error.code}`, error).
 * @typedef {{code: string} & Record<string, string | number>} InputError
 */

/**
 * Parses a typed number. A point and a comma are both decimal separators, except where the text
 * can also be read as a number with the locale's group separator. Blank text has the value null.
 * @param {string} text
 * @param {'.' | ','} decimalSeparator The locale's decimal separator.
 * @returns {{value: number | null} | {error: InputError}}
 */
export function parseNumber(text, decimalSeparator) {
  const trimmedText = text.trim();
  if (trimmedText === '') return { value: null };

  const match = NUMBER_PATTERN.exec(trimmedText);
  if (match === null) return { error: { code: 'notANumber' } };

  const [, sign, integerDigits, separator, fractionDigits = ''] = match;
  if (integerDigits === '' && fractionDigits === '') return { error: { code: 'notANumber' } };

  const canBeGrouped = FIRST_DIGIT_GROUP_PATTERN.test(integerDigits) && fractionDigits.length === 3;
  if (canBeGrouped && separator !== decimalSeparator) {
    return {
      error: {
        code: 'ambiguousSeparator',
        integerText: `${sign}${integerDigits}${fractionDigits}`,
        decimalText: `${sign}${integerDigits}${decimalSeparator}${fractionDigits}`,
      },
    };
  }

  if (integerDigits.length > MAX_INTEGER_DIGITS || fractionDigits.length > MAX_FRACTION_DIGITS) {
    return { error: { code: 'tooManyDigits' } };
  }

  const magnitude = Number(`${integerDigits}.${fractionDigits}`);
  const isNegative = (sign === '-' || sign === '−') && magnitude !== 0;
  return { value: isNegative ? -magnitude : magnitude };
}

/** Adds or removes the leading minus sign of typed text. */
export function toggleSign(text) {
  const trimmedText = text.trim();
  const unsignedText = trimmedText.replace(/^[-−+]/, '');
  return /^[-−]/.test(trimmedText) ? unsignedText : `-${unsignedText}`;
}
