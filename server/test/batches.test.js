import fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';
import {
  buildBatch,
  buildEntries,
  buildEntry,
  OTHER_PARTICIPANT_ID,
  PARTICIPANT_ID,
  RECORD_ID,
} from './support/client.js';
import { setUpDatabase, startTestServer } from './support/server.js';

const OTHER_RECORD_ID = 'f04a7d12-88c3-4b6e-9a21-5d3c7e1b0f69';

const database = setUpDatabase();
let server;

beforeEach(async () => {
  server = await startTestServer(database);
});

test('stores a batch and reports its record count', async () => {
  const response = await server.upload({
    records: [buildEntry(-3, { pain: 0, nausea: false }), buildEntry(0, { triggers: ['cold'] })],
  });

  expect([response.status, response.body]).toEqual([200, { accepted: 2 }]);
  expect(await database.readRecords()).toEqual([
    { key: 'entry', dayOffset: -3, values: { pain: 0, nausea: false } },
    { key: 'entry', dayOffset: 0, values: { triggers: ['cold'] } },
  ]);
});

test('stores a module key with a scalar value', async () => {
  await server.upload({ records: [{ key: 'nausea', dayOffset: 1, values: false }] });

  expect(await database.readRecords()).toEqual([{ key: 'nausea', dayOffset: 1, values: false }]);
});

test('replaces all values of the entry with the same dayOffset', async () => {
  await server.upload({ records: [buildEntry(0, { pain: 6, mood: 2 })] });
  await server.upload({ records: [buildEntry(0, { pain: 3 })] });

  expect(await database.readRecords()).toEqual([buildEntry(0, { pain: 3 })]);
});

test('replaces a finding whose type and day changed', async () => {
  const finding = { key: 'finding_visit', recordId: RECORD_ID, dayOffset: 0, values: {} };
  await server.upload({ records: [finding] });
  await server.upload({ records: [{ ...finding, key: 'finding_other', dayOffset: 4 }] });

  expect(await database.readRecords()).toEqual([
    { key: 'finding_other', dayOffset: 4, values: {} },
  ]);
});

test('keeps two findings of one type on one day', async () => {
  const finding = { key: 'finding_episode', recordId: RECORD_ID, dayOffset: 0, values: {} };
  await server.upload({ records: [finding, { ...finding, recordId: OTHER_RECORD_ID }] });

  expect(await database.readRecords()).toHaveLength(2);
});

test('deletes a record whose values are null', async () => {
  await server.upload({ records: [buildEntry(0), buildEntry(1)] });
  await server.upload({ records: [buildEntry(0, null)] });

  expect(await database.readRecords()).toEqual([buildEntry(1)]);
});

test("does not delete another participant's record", async () => {
  await server.upload({ participantId: OTHER_PARTICIPANT_ID, records: [buildEntry(0)] });
  await server.upload({ records: [buildEntry(0, null)] });

  expect(await database.readRecords()).toEqual([buildEntry(0)]);
});

test('keeps the last of two records with one identity in a batch', async () => {
  await server.upload({ records: [buildEntry(0, null), buildEntry(0, { pain: 2 })] });

  expect(await database.readRecords()).toEqual([buildEntry(0, { pain: 2 })]);
});

test('ignores a batch with a lower sequenceNumber', async () => {
  await server.upload({ sequenceNumber: 8, records: [buildEntry(0, { pain: 2 })] });

  const response = await server.upload({ sequenceNumber: 7, records: [buildEntry(0)] });

  expect([response.status, response.body]).toEqual([200, { accepted: 0, lastSequenceNumber: 8 }]);
  expect(await database.readRecords()).toEqual([buildEntry(0, { pain: 2 })]);
});

test('accepts a repeated sequenceNumber', async () => {
  await server.upload({ sequenceNumber: 8 });

  expect((await server.upload({ sequenceNumber: 8 })).body).toEqual({ accepted: 1 });
});

test('keeps the stored sequenceNumber after a batch without one', async () => {
  await server.upload({ sequenceNumber: 8 });
  await server.upload({});

  expect((await server.upload({ sequenceNumber: 7 })).body.lastSequenceNumber).toBe(8);
});

test('stores the hash of the participant ID and a separate export ID', async () => {
  await server.upload({ sequenceNumber: 1 });

  const [hashRow] = await database.queryRows('select sha256($1) as hash', [PARTICIPANT_ID]);
  const [participant] = await database.queryRows('select * from participants');
  expect(participant).toEqual({
    id_hash: hashRow.hash,
    is_withdrawn: false,
    export_id: expect.not.stringContaining(PARTICIPANT_ID),
    consent_version: '2027-01',
    birth_year_range: '1980-1989',
    last_sequence_number: '1',
  });
});

test('stores nothing of a batch whose last statement fails', async ({ onTestFinished }) => {
  await database.queryRows(`
    create function fail() returns trigger language plpgsql as 'begin raise exception ''x''; end';
    create trigger fail_delete before delete on records execute function fail()`);
  onTestFinished(() => database.queryRows('drop function fail cascade'));

  const response = await server.upload({ records: [buildEntry(0), buildEntry(1, null)] });

  expect(response.status).toBe(500);
  expect(await database.readRecords()).toEqual([]);
});

test('accepts ten years of entries and 5,000 more records within the default rate limit', async () => {
  for (let batchIndex = 0; batchIndex < 44; batchIndex += 1) {
    await server.upload({ records: buildEntries(200, batchIndex * 200) });
  }

  expect(await database.readRecords()).toHaveLength(8800);
});

test('answers 401 without a bearer token', async () => {
  const response = await server.post('/research/batches', JSON.stringify(buildBatch()));

  expect([response.status, response.body.error.code]).toEqual([401, 'unauthorized']);
});

test('answers 401 if the bearer token differs from participantId', async () => {
  const response = await server.upload({}, { Authorization: `Bearer ${OTHER_PARTICIPANT_ID}` });

  expect(response.status).toBe(401);
  expect(await database.readRecords()).toEqual([]);
});

test('holds exactly the effect of the batches that were not outdated, in any order', async () => {
  const record = fc.record({
    key: fc.constant('entry'),
    dayOffset: fc.integer({ min: -2, max: 2 }),
    values: fc.option(fc.record({ pain: fc.nat(10) }), { freq: 3 }),
  });
  const batch = fc.record({ sequenceNumber: fc.nat(6), records: fc.array(record) });

  await fc.assert(
    fc.asyncProperty(fc.array(batch, { minLength: 2, maxLength: 6 }), async (batches) => {
      await database.clear();
      const recordsByDay = new Map();
      let lastSequenceNumber = 0;
      for (const { sequenceNumber, records } of batches) {
        await server.upload({ sequenceNumber, records });
        if (sequenceNumber < lastSequenceNumber) continue;
        lastSequenceNumber = sequenceNumber;
        for (const sentRecord of records) recordsByDay.set(sentRecord.dayOffset, sentRecord);
      }

      const expectedRecords = [...recordsByDay.values()]
        .filter(({ values }) => values !== null)
        .sort((a, b) => a.dayOffset - b.dayOffset);
      expect(await database.readRecords()).toEqual(expectedRecords);
    }),
    { seed: 1, numRuns: 30 },
  );
});
