import { fireEventAsync, screen } from '@testing-library/react-native';
import Papa from 'papaparse';

import { buildCsvFiles } from '../../actions/export/exportCsv';
import { createTranslator } from '../../i18n';
import { createFormatter } from '../../lib/createFormatter';
import { flushPromises } from './renderApp';

/** Returns one object per data row, keyed by the header. */
export function parseCsv(text) {
  return Papa.parse(text, { header: true, delimiter: ',', skipEmptyLines: true }).data;
}

/** Returns the parsed rows of every table of the English export, by table name. */
export async function readExportedTables(services) {
  const t = createTranslator('en');
  const files = await buildCsvFiles(services, {
    t,
    formatter: createFormatter({ language: 'en' }, t),
  });
  return Object.fromEntries(files.map((file) => [file.tableName, parseCsv(file.text)]));
}

/** Exports through Settings, from any tab. */
export async function exportThroughSettings() {
  await fireEventAsync.press(await screen.findByRole('tab', { name: 'Settings' }));
  await fireEventAsync.press(await screen.findByRole('button', { name: /^Export/ }));
  await fireEventAsync.press(await screen.findByRole('button', { name: 'Export all data as CSV' }));
  await flushPromises();
}
