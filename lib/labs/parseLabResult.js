import { parseNumber } from '../values/parseNumber';

const COMPARATOR_PATTERN = /^(?:[<>]=?|[≤≥])/;
const ASCII_COMPARATORS = { '≤': '<=', '≥': '>=' };

/** Splits a typed result into its leading comparator, if any, and the remaining text. */
export function splitComparator(text) {
  const trimmedText = text.trim();
  const [symbol] = COMPARATOR_PATTERN.exec(trimmedText) ?? [];
  if (!symbol) return { comparator: null, numberText: trimmedText };
  return {
    comparator: ASCII_COMPARATORS[symbol] ?? symbol,
    numberText: trimmedText.slice(symbol.length).trim(),
  };
}

/** Puts comparator in front of a typed result, or removes it if it is already there. */
export function toggleComparator(text, comparator) {
  const current = splitComparator(text);
  return current.comparator === comparator ? current.numberText : comparator + current.numberText;
}

/**
 * Parses a typed lab result such as "12" or "<0,5". The value of a blank number is null.
 * @returns {{comparator: string | null, value: number | null} | {error: object}}
 */
export function parseLabResult(text, decimalSeparator) {
  const { comparator, numberText } = splitComparator(text);
  const result = parseNumber(numberText, decimalSeparator);
  return result.error ? result : { comparator, value: result.value };
}
