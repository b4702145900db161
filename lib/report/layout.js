// Lengths are CSS pixels. iOS prints one as 0.8 pt and Android as 0.75 pt, so the content width
// and the page heights are those of iOS inside the margins, rounded down.

export const CONTENT_WIDTH = 650;
export const SUMMARY_PAGE_HEIGHTS = { a4: 930, letter: 860 };

export const FONT_SIZE = 12;
export const LINE_HEIGHT = 16;
export const CELL_PADDING = 8;
/** The padding and border of a table row. */
export const ROW_SPACING = 5;
export const HEADING_HEIGHT = 34;
export const COLUMN_HEADER_HEIGHT = 17;

const LETTER_REGIONS = new Set('BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' '));

/** @returns {'a4' | 'letter'} */
export function getPaperSize(regionCode) {
  return LETTER_REGIONS.has(regionCode) ? 'letter' : 'a4';
}

// Upper bounds of the glyph widths of bold Helvetica, Arial and Roboto, in ems.
const GLYPH_WIDTHS = [
  [/[ijlI .,:;'|]/, 0.34],
  [/[frt!()/-]/, 0.44],
  [/[mwMW@%&Ææ]/, 1],
  [/[a-z0-9ß-ÿ–°µ·]/, 0.62],
  [/[ -Þ]/, 0.8],
];
const FALLBACK_GLYPH_WIDTH = 1.4;

function estimateWidth(text) {
  let width = 0;
  for (const character of text) {
    const [, glyphWidth] = GLYPH_WIDTHS.find(([pattern]) => pattern.test(character)) ?? [];
    width += glyphWidth ?? FALLBACK_GLYPH_WIDTH;
  }
  return width;
}

/**
 * Returns an upper estimate of the lines that text wraps to. The report is printed without a
 * layout pass in the app, so page 1 is filled by this estimate.
 */
export function estimateLineCount(text, width, fontSize = FONT_SIZE) {
  const lineWidth = width / fontSize;
  let lineCount = 1;
  let usedWidth = 0;
  for (const word of text.trim().split(/[ \t\r\n]+/)) {
    if (usedWidth > 0 && usedWidth + estimateWidth(word) > lineWidth) {
      lineCount += 1;
      usedWidth = 0;
    }
    // A word that is wider than the line breaks between two characters.
    for (const character of word) {
      const glyphWidth = estimateWidth(character);
      if (usedWidth + glyphWidth > lineWidth) {
        lineCount += 1;
        usedWidth = 0;
      }
      usedWidth += glyphWidth;
    }
    usedWidth += estimateWidth(' ');
  }
  return lineCount;
}
