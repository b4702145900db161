import { csvFormatValue } from 'd3-dsv';

// Without it, Excel reads UTF-8 in the system's legacy code page.
const BYTE_ORDER_MARK = '\uFEFF';

const FORMULA_PATTERN = /^[=+\-@\t\r]/;

const CELLS_PER_BATCH = 50_000;

/**
 * Text that a spreadsheet would evaluate gets a leading apostrophe. A number, a boolean and an
 * empty cell need neither that nor quotes.
 */
function escapeCell(cell) {
  if (typeof cell !== 'string') return cell;
  return csvFormatValue(FORMULA_PATTERN.test(cell) ? `'${cell}` : cell);
}

function serializeRow(cells) {
  return `${cells.map(escapeCell).join(',')}\r\n`;
}

/**
 * @param {import('./buildTables').Table} table
 * @param {(serializedRowCount: number) => Promise<void>} [onBatch] Awaited between two batches.
 * @returns {Promise<string>}
 */
export async function serializeCsv({ header, records, toRow }, onBatch) {
  const batchRowCount = Math.ceil(CELLS_PER_BATCH / header.length);
  const lines = [serializeRow(header)];
  for (let index = 0; index < records.length; index += 1) {
    if (index > 0 && index % batchRowCount === 0) await onBatch?.(index);
    lines.push(serializeRow(toRow(records[index])));
  }
  return BYTE_ORDER_MARK + lines.join('');
}
