import { foldText } from '../foldText';

// Each term is one bound parameter and one scan of a row's text.
const MAX_TERM_COUNT = 10;

/** Splits a query into distinct folded words, all of which a result must contain. */
export function parseSearchTerms(query) {
  const words = foldText(query).split(' ').filter(Boolean);
  return [...new Set(words)].slice(0, MAX_TERM_COUNT);
}
