import Papa from 'papaparse';

import { buildCsvFiles } from '../../actions/export/exportCsv';
import { createLocalization } from './localization';

/** Returns one object per data row, keyed by the header. */
export function parseCsv(text) {
  return Papa.parse(text, { header: true, delimiter: ',', skipEmptyLines: true }).data;
}

/** Returns the parsed rows of every table of the English export, by table name. */
export async function readExportedTables(services) {
  const files = await buildCsvFiles(services, createLocalization());
  return Object.fromEntries(files.map((file) => [file.tableName, parseCsv(file.text)]));
}
