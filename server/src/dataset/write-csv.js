import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { stringify } from 'csv-stringify';

/** Streams an iterable of row objects to a UTF-8 file with a header row. */
export function writeCsv(filePath, columns, rows, { hasByteOrderMark = false } = {}) {
  const stringifier = stringify({
    columns,
    header: true,
    bom: hasByteOrderMark,
    // Keeps a spreadsheet from evaluating a text cell. Negative numbers are unchanged.
    escape_formulas: true,
    cast: { boolean: String },
  });
  return pipeline(rows, stringifier, createWriteStream(filePath));
}
