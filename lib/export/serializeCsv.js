import Papa from 'papaparse';

// Without it, Excel reads UTF-8 in the system's legacy code page.
const BYTE_ORDER_MARK = '\uFEFF';

// papaparse's default pattern does not match a formula that contains a newline.
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

/**
 * Text that a spreadsheet would evaluate gets a leading apostrophe; a number stays as it is.
 * @param {unknown[][]} table The header row, then the data rows.
 */
export function serializeCsv(table) {
  return `${BYTE_ORDER_MARK}${Papa.unparse(table, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}
