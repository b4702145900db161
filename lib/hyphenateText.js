import { HYPHENATION_PATTERNS } from '../constants/hyphenationPatterns';

const SOFT_HYPHEN = '\u00AD';
const LONG_WORD_PATTERN = /[a-zäöüß]{11,}/gi;
const MIN_PART_LENGTH = 3;

const BREAK_POINTS = HYPHENATION_PATTERNS.map((pattern) => ({
  letters: pattern.replace('-', ''),
  offset: pattern.indexOf('-'),
}));

function hyphenateWord(word) {
  const lowerCaseWord = word.toLowerCase();
  const indexes = BREAK_POINTS.filter(({ letters }) => lowerCaseWord.includes(letters))
    .map(({ letters, offset }) => lowerCaseWord.indexOf(letters) + offset)
    .filter((index) => index >= MIN_PART_LENGTH && index <= word.length - MIN_PART_LENGTH);
  return [...word]
    .map((letter, index) => (indexes.includes(index) ? SOFT_HYPHEN + letter : letter))
    .join('');
}

/** Inserts soft hyphens into the long words that HYPHENATION_PATTERNS covers. */
export function hyphenateText(text) {
  return text.replace(LONG_WORD_PATTERN, hyphenateWord);
}
