import { beforeEach, expect, test } from 'vitest';
import { buildBatch, buildEntries, buildEntry } from './support/client.js';
import { setUpDatabase, startTestServer } from './support/server.js';

const NESTED_ARRAYS = '['.repeat(100_000) + ']'.repeat(100_000);

const database = setUpDatabase();
let server;

beforeEach(async () => {
  server = await startTestServer(database);
});

test.each([
  ['truncated JSON', '{"participantId":'],
  ['an empty body', ''],
  ['null', 'null'],
  ['invalid UTF-8', new Uint8Array([0xff, 0xfe, 0x00])],
  ['a deeply nested body', NESTED_ARRAYS],
  ['deeply nested values', JSON.stringify(buildBatch()).replace('{"pain":6}', NESTED_ARRAYS)],
])('answers 400 to %s', async (_name, body) => {
  const response = await server.uploadRawBody(body);

  expect([response.status, response.body.error.code]).toEqual([400, 'invalid_request']);
});

test('answers 400 to another content type', async () => {
  const response = await server.upload({}, { 'Content-Type': 'text/plain' });

  expect(response.status).toBe(400);
});

test('stores nothing of a batch with one invalid record', async () => {
  const response = await server.upload({ records: [buildEntry(0), buildEntry(1.5)] });

  expect(response.status).toBe(400);
  expect(await database.readRecords()).toEqual([]);
});

test('answers 413 to 201 records', async () => {
  const response = await server.upload({ records: buildEntries(201) });

  expect(response.status).toBe(413);
  expect(response.body).toEqual({
    error: {
      code: 'payload_too_large',
      message: 'records must not exceed 200 items, received 201',
    },
  });
});

test.each([
  [200, 262_144],
  [413, 262_145],
])('answers %i to a body of %i bytes', async (expectedStatus, byteCount) => {
  const response = await server.uploadRawBody(JSON.stringify(buildBatch()).padEnd(byteCount));

  expect(response.status).toBe(expectedStatus);
});

test('answers 413 to an oversized body without Content-Length', async () => {
  const response = await server.uploadRawBody(new Blob([' '.repeat(262_145)]).stream());

  expect(response.status).toBe(413);
});

test('truncates an error message that quotes the body', async () => {
  const response = await server.upload({ ['x'.repeat(10_000)]: 1 });

  expect(response.body.error.message).toHaveLength(300);
});

test('has no route that reads research data', async () => {
  const response = await server.request('/research/batches');

  expect([response.status, response.body.error.code]).toEqual([404, 'not_found']);
});
