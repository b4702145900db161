import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { buildEntries, buildEntry, OTHER_PARTICIPANT_ID } from './support/client.js';
import { lockTable, waitForBlockedQueries } from './support/locks.js';
import { setUpDatabase, startTestServer } from './support/server.js';

const database = setUpDatabase();
let server;

beforeEach(async () => {
  server = await startTestServer(database);
});

test("deletes only the participant's records", async () => {
  await server.upload({ records: [buildEntry(0)] });
  await server.upload({ participantId: OTHER_PARTICIPANT_ID, records: [buildEntry(1)] });

  const response = await server.withdraw();

  expect([response.status, response.body]).toEqual([200, { withdrawn: true }]);
  expect(await database.readRecords()).toEqual([buildEntry(1)]);
});

test('keeps only the hash of the participant', async () => {
  await server.upload({ sequenceNumber: 3 });

  await server.withdraw();

  expect(await database.queryRows('select * from participants')).toEqual([
    {
      id_hash: expect.any(Buffer),
      is_withdrawn: true,
      export_id: null,
      consent_version: null,
      birth_year_range: null,
      last_sequence_number: null,
    },
  ]);
});

test('answers 200 when repeated', async () => {
  await server.upload();
  await server.withdraw();

  expect((await server.withdraw()).status).toBe(200);
});

test('answers 200 for an unknown participant', async () => {
  expect((await server.withdraw()).status).toBe(200);
});

test('answers 400 for a participantId that is no UUID', async () => {
  expect((await server.withdraw('participant-1')).status).toBe(400);
});

test('answers 413 for an oversized body', async () => {
  expect((await server.withdraw('x'.repeat(1024))).status).toBe(413);
});

test('refuses a later batch with 410', async () => {
  await server.upload({ sequenceNumber: 5 });
  await server.withdraw();

  const response = await server.upload({ sequenceNumber: 1 });

  expect([response.status, response.body.error.code]).toEqual([410, 'withdrawn']);
});

test('refuses a first batch that arrives after the withdrawal', async () => {
  await server.withdraw();

  expect((await server.upload()).status).toBe(410);
});

test('deletes a batch that commits while the withdrawal waits for its lock', async () => {
  await server.upload({ records: [buildEntry(0)] });
  const unlockRecords = await lockTable(database, 'records');
  const upload = server.upload({ records: [buildEntry(1)] });
  await waitForBlockedQueries(database, 1);
  const withdrawal = server.withdraw();
  await waitForBlockedQueries(database, 2);

  await unlockRecords();

  expect([(await upload).status, (await withdrawal).status]).toEqual([200, 200]);
  expect(await database.readRecords()).toEqual([]);
});

test('leaves no record when it races with uploads to another instance', async () => {
  const otherServer = await startTestServer(database);
  const statuses = new Set();

  for (let round = 0; round < 20; round += 1) {
    const participantId = randomUUID();
    const uploadFrom = (dayOffset) =>
      otherServer.upload({ participantId, records: buildEntries(20, dayOffset) });
    const responses = await Promise.all([
      ...[0, 20, 40].map(uploadFrom),
      server.withdraw(participantId),
      ...[60, 80].map(uploadFrom),
    ]);
    for (const { status } of responses) statuses.add(status);
  }

  expect([...statuses].filter((status) => status !== 200 && status !== 410)).toEqual([]);
  expect(await database.readRecords()).toEqual([]);
});
