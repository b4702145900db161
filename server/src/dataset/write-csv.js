import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { stringify } from 'csv-stringify/sync';

const CSV_OPTIONS = {
  // Keeps a spreadsheet from evaluating a text cell. Negative numbers are unchanged.
  escape_formulas: true,
  cast: { boolean: String },
};

/** Streams `rowChunks`, an iterable of arrays of row objects, to a UTF-8 file with a header. */
export function writeCsv(filePath, columns, rowChunks, { hasByteOrderMark = false } = {}) {
  async function* generateText() {
    yield stringify([columns], { bom: hasByteOrderMark });
    for await (const rows of rowChunks) yield stringify(rows, { ...CSV_OPTIONS, columns });
  }
  return pipeline(generateText, createWriteStream(filePath));
}
