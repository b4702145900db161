import Papa from 'papaparse';

// Without it, Excel reads UTF-8 in the system's legacy code page.
const BYTE_ORDER_MARK = '\uFEFF';

// papaparse's default pattern does not match a formula that contains a newline.
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

const CELLS_PER_BATCH = 25_000;

/** Text that a spreadsheet would evaluate gets a leading apostrophe; a number stays as it is. */
function serializeRows(rows) {
  return `${Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

/**
 * @param {import('./buildTables').Table} table
 * @param {(serializedRowCount: number) => Promise<void>} [onBatch] Awaited between two batches.
 * @returns {Promise<string>}
 */
export async function serializeCsv({ header, records, toRow }, onBatch) {
  const batchRowCount = Math.ceil(CELLS_PER_BATCH / header.length);
  const parts = [BYTE_ORDER_MARK, serializeRows([header])];
  for (let index = 0; index < records.length; index += batchRowCount) {
    if (index > 0) await onBatch?.(index);
    parts.push(serializeRows(records.slice(index, index + batchRowCount).map(toRow)));
  }
  return parts.join('');
}
