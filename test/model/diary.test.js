import fc from 'fast-check';

import { buildCsvFiles } from '../../actions/export/exportCsv';
import { createFakeClock } from '../../dev/fakes/clock';
import { saveTemplate } from '../../dev/scenarios/saveTemplate';
import { createI18n } from '../../i18n';
import { createFormatter } from '../../lib/createFormatter';
import { readPhotos } from '../support/backups';
import { createTestDiary } from '../support/createTestDiary';
import { parseCsv } from '../support/csv';
import { DEVICE_COMMANDS } from '../support/model/deviceCommands';
import { createModel, getExpectedTables } from '../support/model/diaryModel';
import { ENTRY_COMMANDS } from '../support/model/entryCommands';
import { FINDING_COMMANDS } from '../support/model/findingCommands';
import { MODULE_COMMANDS } from '../support/model/moduleCommands';
import { closeAllDatabases } from '../support/sqlite';

// MODEL_RUN_COUNT, with FAST_CHECK_SEED, explores more sequences.
const RUN_COUNT = Number(process.env.MODEL_RUN_COUNT ?? 20);
const COMMANDS = [...MODULE_COMMANDS, ...ENTRY_COMMANDS, ...FINDING_COMMANDS, ...DEVICE_COMMANDS];

const { t } = createI18n('en');

function sortListCells(row) {
  const sortCell = (cell) => cell.split(' | ').sort().join(' | ');
  return Object.fromEntries(Object.entries(row).map(([name, cell]) => [name, sortCell(cell)]));
}

async function readActualTables(app) {
  const files = await buildCsvFiles(app.services, app);
  const tables = Object.fromEntries(
    files.map((file) => [file.tableName, parseCsv(file.text).map(sortListCells)]),
  );
  const listLabResults = (id) =>
    tables['lab-values'].filter((row) => row.finding_id === id).map((row) => row.value);
  return {
    entries: Object.fromEntries(tables.entries.map((row) => [row.date, row])),
    findings: Object.fromEntries(
      tables.findings.map((row) => [row.id, { ...row, labResults: listLabResults(row.id) }]),
    ),
    modules: Object.fromEntries(
      tables.modules.map((row) => [row.key, [row.type, row.unit, row.archived]]),
    ),
  };
}

async function createInitialState() {
  const model = createModel();
  const clock = createFakeClock(new Date(model.currentTime).toISOString(), model.timeZone);
  const app = {
    services: await createTestDiary({ clock }),
    t,
    formatter: createFormatter({ language: 'en' }, t),
    async expectExport() {
      expect(await readActualTables(app)).toEqual(getExpectedTables(model));
      expect(await readPhotos(app.services)).toHaveLength(
        model.findings.reduce((total, finding) => total + finding.photoCount, 0),
      );
    },
  };
  await saveTemplate(app.services, 'daily', ['pain', 'sleep', 'weight_kg']);
  return { model, real: app };
}

test(
  'after each step of a random sequence, the CSV export equals the model',
  () =>
    fc.assert(
      fc
        .asyncProperty(fc.commands(COMMANDS, { maxCommands: 80, size: 'max' }), (commands) =>
          fc.asyncModelRun(createInitialState, commands),
        )
        .afterEach(closeAllDatabases),
      { numRuns: RUN_COUNT },
    ),
  RUN_COUNT * 10_000,
);
