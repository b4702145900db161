import { DEFAULT_SETTINGS } from '../../../constants/defaultSettings';
import { upsertFindingDraft } from '../../../db/findingDrafts';
import { upsertReminder } from '../../../db/reminders';
import { updateSettings } from '../../../db/settings';
import { loadScenario } from '../../../dev/scenarios/loadScenario';
import { saveTemplate } from '../../../dev/scenarios/saveTemplate';
import {
  createBackupBytes,
  createFilledDiary,
  readTables,
  restoreBytes,
} from '../../support/backups';
import { createTestDiary } from '../../support/createTestDiary';
import { createDiary } from '../../support/diary';
import { storeDraft, storeEntry } from '../../support/entries';
import { storeFinding } from '../../support/findings';

const DATE = '2027-01-13';

let source;

async function createSource(fieldType) {
  const items = [{ label: 'Item', fieldType, optionLabels: ['A', 'B'] }];
  const services = await createDiary({ dailyItems: items });
  await saveTemplate(services, 'episode', items);
  return services;
}

const runSql = (sql, parameters) =>
  source.database.write((connection) => connection.runAsync(sql, parameters));

/** Restores a backup of source into target, and returns 'restored' or the refusal's code. */
async function restoreSource(target) {
  const bytes = await createBackupBytes(source);
  return restoreBytes(target ?? (await createTestDiary()), bytes).then(
    () => 'restored',
    (error) => error.code ?? error,
  );
}

beforeEach(async () => {
  source = await createSource('choice');
});

test('a refusal leaves the diary unchanged', async () => {
  const target = await createFilledDiary();
  const tablesBefore = await readTables(target);
  await runSql("UPDATE modules SET options = 'null'");

  await restoreSource(target);

  expect(await readTables(target)).toEqual(tablesBefore);
});

test.each([
  ...Object.keys(DEFAULT_SETTINGS).map((key) => [key, 5]),
  ['language', 'xx'],
  ['reportQuestions', [null]],
  ['reportExclusions', { moduleIds: [] }],
  ['lastExportAt', 'yesterday'],
])('the setting %s with the value %j is refused', async (key, value) => {
  await source.database.write((connection) => updateSettings(connection, { [key]: value }));

  expect(await restoreSource()).toBe('invalidContents');
});

test('an unknown setting is restored', async () => {
  await source.database.write((connection) => updateSettings(connection, { laterSetting: 5 }));

  expect(await restoreSource()).toBe('restored');
});

test.each(['{}', '[null]', '[{"code":"a","label":{},"isArchived":false}]'])(
  'the options %s are refused',
  async (options) => {
    await runSql('UPDATE modules SET options = ?', [options]);

    expect(await restoreSource()).toBe('invalidContents');
  },
);

test.each([[null], [[0]], [['1']]])('the weekdays %j are refused', async (weekdays) => {
  const reminder = { id: 'reminder-1', time: '20:00', weekdays, isEnabled: true };
  await source.database.write((connection) => upsertReminder(connection, reminder));

  expect(await restoreSource()).toBe('invalidContents');
});

test.each([
  ['scale', '6'],
  ['boolean', 1],
  ['number', null],
  ['choice', ['option_1']],
  ['multichoice', 'option_1'],
  ['duration', { hours: '7', minutes: '' }],
  ['time', '25:00'],
  ['text', {}],
])('an entry with the %s value %j is refused', async (fieldType, value) => {
  source = await createSource(fieldType);
  await storeEntry(source, DATE, { custom_1: value });

  expect(await restoreSource()).toBe('invalidContents');
});

test('an episode with a malformed answer is refused', async () => {
  await storeFinding(source, { values: { custom_2: 5 } });

  expect(await restoreSource()).toBe('invalidContents');
});

test.each(['null', '[]', '{"unknown-module":5}'])(
  'the draft inputs %s are refused',
  async (inputs) => {
    await storeDraft(source, DATE, {});
    await runSql('UPDATE entry_drafts SET inputs = ?', [inputs]);

    expect(await restoreSource()).toBe('invalidContents');
  },
);

test.each([
  ['number', 38.5, 'invalidContents'],
  ['number', '12abc', 'restored'],
  ['duration', 90, 'invalidContents'],
  ['duration', { hours: 'x', minutes: '' }, 'restored'],
])('a draft with the %s input %j gives %s', async (fieldType, input, expectedOutcome) => {
  source = await createSource(fieldType);
  await storeDraft(source, DATE, { custom_1: input });

  expect(await restoreSource()).toBe(expectedOutcome);
});

test('a malformed finding draft is dropped', async () => {
  const target = await createTestDiary();
  await source.database.write((connection) => upsertFindingDraft(connection, null));

  expect(await restoreSource(target)).toBe('restored');
  expect(await readTables(target)).not.toHaveProperty('finding_drafts');
});

test('the demo diary is restored', async () => {
  source = await createTestDiary();
  await loadScenario(source, 'demo');

  expect(await restoreSource()).toBe('restored');
});
