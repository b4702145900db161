/**
 * Returns the form of text in which search and name matching compare it. SQLite's LIKE and
 * lower() fold only ASCII, so folded text is stored. The round trip through upper case maps
 * ß and ẞ to ss. The replacements undo the two mappings that depend on position or language:
 * the Greek final sigma, and the combining dot that remains of the Turkish İ.
 */
export function foldText(text) {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .toUpperCase()
    .toLowerCase()
    .replaceAll('ς', 'σ')
    .replaceAll('i\u0307', 'i')
    .normalize('NFC')
    .replace(/\s+/g, ' ')
    .trim();
}
