import { sum } from 'd3-array';

import { MAX_DATE, MIN_DATE } from '../../constants/dates';
import { listDoses } from '../../db/doses';
import { listEntries } from '../../db/entries';
import { listDrafts } from '../../db/entryDrafts';
import { listFindings } from '../../db/findings';
import { listMedicines } from '../../db/medicines';
import { listModules } from '../../db/modules';
import { getProfile } from '../../db/profile';
import { getSettings, updateSettings } from '../../db/settings';
import { TABLE_BUILDERS } from '../../lib/export/buildTables';
import { serializeCsv } from '../../lib/export/serializeCsv';
import { describeModule } from '../../lib/modules/describeModule';
import { getCurrentTimestamp, getToday } from '../../lib/timestamps';

const ALL_DATES = { startDate: MIN_DATE, endDate: MAX_DATE };

async function loadDiary(connection) {
  return {
    profile: await getProfile(connection),
    settings: await getSettings(connection),
    modules: await listModules(connection),
    entries: await listEntries(connection, ALL_DATES),
    drafts: await listDrafts(connection, ALL_DATES),
    findings: await listFindings(connection),
    medicines: await listMedicines(connection),
    doses: await listDoses(connection),
  };
}

/**
 * Builds the CSV text of every table from one snapshot of the diary.
 * @param {(fraction: number) => Promise<void>} [onProgress] Awaited between batches of rows.
 * @returns {Promise<{tableName: string, rowCount: number, text: string}[]>}
 */
export async function buildCsvFiles({ database }, { t, formatter }, onProgress) {
  const diary = await database.read(loadDiary);
  const modules = diary.modules.map((module) => describeModule(module, t));
  const tables = Object.entries(TABLE_BUILDERS).map(([tableName, buildTable]) => ({
    tableName,
    ...buildTable({ ...diary, modules, t, formatter }),
  }));
  const totalRowCount = sum(tables, (table) => table.records.length);

  const csvFiles = [];
  for (const table of tables) {
    const earlierRowCount = sum(csvFiles, (csvFile) => csvFile.rowCount);
    const text = await serializeCsv(table, (rowCount) =>
      onProgress?.((earlierRowCount + rowCount) / totalRowCount),
    );
    csvFiles.push({ tableName: table.tableName, rowCount: table.records.length, text });
  }
  return csvFiles;
}

/**
 * Writes one CSV file per table, then stores the time of the export.
 * @returns {Promise<{tableName: string, rowCount: number, uri: string}[]>} Entries first.
 */
export async function exportCsv(services, localization, onProgress) {
  const { database, files, clock } = services;
  const exportedFiles = [];
  for (const { text, ...csvFile } of await buildCsvFiles(services, localization, onProgress)) {
    const fileName = `okapi-${csvFile.tableName}-${getToday(clock)}.csv`;
    exportedFiles.push({ ...csvFile, uri: await files.writeText('exports', fileName, text) });
  }
  const lastExportAt = getCurrentTimestamp(clock);
  await database.write((connection) => updateSettings(connection, { lastExportAt }));
  return exportedFiles;
}
