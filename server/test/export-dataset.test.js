import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { parse } from 'csv-parse/sync';
import { beforeEach, expect, test } from 'vitest';
import { exportDataset } from '../src/dataset/export-dataset.js';
import { writeCsv } from '../src/dataset/write-csv.js';
import { buildEntries, buildEntry, RECORD_ID } from './support/client.js';
import { startDatabaseProxy } from './support/database-proxy.js';
import { lockTable, waitForBlockedQueries } from './support/locks.js';
import { getCommandPath } from './support/server-process.js';
import { setUpDatabase, startTestServer } from './support/server.js';
import { createTemporaryDirectory } from './support/temporary-directory.js';

const EPISODE = {
  key: 'finding_episode',
  recordId: RECORD_ID,
  dayOffset: 2,
  values: { severity: 0, duration_minutes: 90, count: 3, trigger: ['cold'], injury: false },
};
const LAB_FINDING = {
  key: 'finding_lab',
  recordId: '0b6f3c52-91de-4a07-8f44-2e7a5c9d1b38',
  dayOffset: 5,
  values: { lab_values: [{ analyte: 'crp', unit: 'mg_l', value: 0.5, comparator: 'lt' }] },
};

const database = setUpDatabase();
let server;
let outputDirectory;

beforeEach(async () => {
  server = await startTestServer(database);
  outputDirectory = join(await createTemporaryDirectory(), 'dataset');
});

/** Exports and returns the lines of one file, with every export ID replaced by "ID". */
async function exportLines(fileName) {
  await exportDataset(database.url, outputDirectory);
  let text = await readFile(join(outputDirectory, fileName), 'utf8');
  for (const participant of await database.queryRows('select export_id from participants')) {
    text = text.replaceAll(participant.export_id, 'ID');
  }
  return text.trimEnd().split('\n');
}

async function addParticipants(count, birthYearRange, condition) {
  const records = condition ? [{ key: 'profile', dayOffset: 0, values: { condition } }] : [];
  const participantIds = Array.from({ length: count }, () => randomUUID());
  for (const participantId of participantIds) {
    await server.upload({ participantId, birthYearRange, records });
  }
  return participantIds;
}

async function exportParticipantLines() {
  return (await exportLines('participants.csv')).slice(1).sort();
}

test('writes one row per entry value and selected option', async () => {
  await server.upload({
    records: [
      buildEntry(0, { sites: ['arms', 'legs'], eating: 'less', trigger: [] }),
      buildEntry(-1, { pain: 0, episode: false, custom_1: -2.5 }),
      { key: 'mood', dayOffset: 3, values: 7 },
      EPISODE,
    ],
  });

  expect(await exportLines('entry_values.csv')).toEqual([
    'export_id,day_offset,module_key,value_number,value_boolean,value_code',
    'ID,-1,pain,0,,',
    'ID,-1,episode,,false,',
    'ID,-1,custom_1,-2.5,,',
    'ID,0,sites,,,arms',
    'ID,0,sites,,,legs',
    'ID,0,eating,,,less',
    'ID,0,trigger,,,',
    'ID,3,mood,7,,',
  ]);
});

test('numbers findings by day', async () => {
  await server.upload({ records: [LAB_FINDING, EPISODE, buildEntry(0)] });

  expect(await exportLines('findings.csv')).toEqual([
    'export_id,finding_number,day_offset,type,severity,duration_minutes,count',
    'ID,1,2,episode,0,90,3',
    'ID,2,5,lab,,,',
  ]);
});

test('writes the coded details of findings', async () => {
  await server.upload({ records: [LAB_FINDING, EPISODE] });

  expect(await exportLines('finding_values.csv')).toEqual([
    'export_id,finding_number,day_offset,module_key,value_number,value_boolean,value_code',
    'ID,1,2,injury,,false,',
    'ID,1,2,trigger,,,cold',
  ]);
});

test('writes lab values under the number of their finding', async () => {
  await server.upload({ records: [LAB_FINDING, EPISODE] });

  expect(await exportLines('lab_values.csv')).toEqual([
    'export_id,finding_number,day_offset,analyte,comparator,value,unit',
    'ID,2,5,crp,lt,0.5,mg_l',
  ]);
});

test('writes more rows than one fetch returns', async () => {
  for (let batchIndex = 0; batchIndex < 6; batchIndex += 1) {
    await server.upload({ records: buildEntries(200, batchIndex * 200) });
  }

  expect(await exportLines('entry_values.csv')).toHaveLength(1201);
});

test('includes a condition and birth-year range that five participants share', async () => {
  await addParticipants(5, '1980-1989', 'dravet_syndrome');

  expect(await exportParticipantLines()).toEqual(
    Array(5).fill('ID,2027-01,1980-1989,dravet_syndrome'),
  );
});

test('omits both attributes if only their combination is rare', async () => {
  await addParticipants(5, '1980-1989', 'dravet_syndrome');
  await addParticipants(5, '1990-1999', null);
  await addParticipants(1, '1990-1999', 'dravet_syndrome');

  expect([...new Set(await exportParticipantLines())]).toEqual([
    'ID,2027-01,,',
    'ID,2027-01,1980-1989,dravet_syndrome',
    'ID,2027-01,1990-1999,',
  ]);
});

test('omits both attributes after a withdrawal leaves four participants', async () => {
  const [participantId] = await addParticipants(5, '1980-1989', 'dravet_syndrome');
  await server.withdraw(participantId);

  expect(await exportParticipantLines()).toEqual(Array(4).fill('ID,2027-01,,'));
});

test('does not write the condition as an entry value', async () => {
  await addParticipants(1, null, 'dravet_syndrome');

  expect((await exportLines('entry_values.csv')).slice(1)).toEqual([]);
});

test.each([
  { kind: 'module', code: 'pain', label: 'Pain', field_type: 'scale', min: '0', max: '10' },
  { kind: 'module', code: 'sleep', unit: 'min', min: '0', max: '1440' },
  { kind: 'module', code: 'woke_at', unit: 'hour of day' },
  { kind: 'module', code: 'custom_<n>', description: expect.stringContaining('never pool') },
  { kind: 'option', parent: 'eating', code: 'usual', label: 'As usual' },
  { kind: 'unit', code: 'ug_l', label: 'µg/L' },
  { kind: 'column', parent: 'lab_values.csv', code: 'comparator' },
])('describes $kind $code in the codebook', async (expectedRow) => {
  const text = (await exportLines('codebook.csv')).join('\n');

  expect(parse(text, { columns: true, bom: true })).toContainEqual(
    expect.objectContaining(expectedRow),
  );
});

test('escapes text that a spreadsheet would evaluate', async () => {
  const filePath = `${outputDirectory}.csv`;

  await writeCsv(filePath, ['label', 'min'], [[{ label: '=1+1', min: -1 }]]);

  expect(await readFile(filePath, 'utf8')).toBe("label,min\n'=1+1,-1\n");
});

test('refuses an existing output directory and does not remove it', async () => {
  await mkdir(outputDirectory);

  await expect(exportDataset(database.url, outputDirectory)).rejects.toThrow('EEXIST');
  expect(existsSync(outputDirectory)).toBe(true);
});

test('leaves no partial export when the connection is lost', async () => {
  const proxy = await startDatabaseProxy(database);
  await lockTable(database, 'records');
  const result = exportDataset(proxy.url, outputDirectory);
  await waitForBlockedQueries(database, 1);

  proxy.goOffline();

  await expect(result).rejects.toThrow('Connection terminated');
  expect(existsSync(outputDirectory)).toBe(false);
});

test('the command writes all files', async () => {
  await promisify(execFile)(process.execPath, [getCommandPath('export-dataset'), outputDirectory], {
    env: { ...process.env, DATABASE_URL: database.url },
  });

  expect((await readdir(outputDirectory)).sort()).toEqual([
    'codebook.csv',
    'entry_values.csv',
    'finding_values.csv',
    'findings.csv',
    'lab_values.csv',
    'participants.csv',
  ]);
});
