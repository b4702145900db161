import fc from 'fast-check';

import { HYPHENATION_PATTERNS } from '../../constants/hyphenationPatterns';
import { hyphenateText } from '../../lib/hyphenateText';

test.each([
  ['Familiäres Mittelmeerfieber', 'Familiäres Mittel|meer|fieber'],
  ['Wiederherstellen', 'Wieder|her|stellen'],
  ['Bauchschmerzen', 'Bauch|schmerzen'],
  ['Documentation only', 'Documen|tation only'],
  ['Schmerzmittel', 'Schmerz|mittel'],
  ['Sicherung', 'Sicherung'],
])('%s breaks as %s', (text, expectedText) => {
  expect(hyphenateText(text).replaceAll('\u00AD', '|')).toBe(expectedText);
});

test('only soft hyphens are added', () => {
  const part = fc.oneof(fc.string(), fc.constantFrom(...HYPHENATION_PATTERNS));
  fc.assert(
    fc.property(fc.array(part), (parts) => {
      const text = parts.join('').replaceAll('-', '');
      expect(hyphenateText(text).replaceAll('\u00AD', '')).toBe(text);
    }),
  );
});
