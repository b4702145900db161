import { beforeEach, expect, test } from 'vitest';
import { buildEntry } from './support/client.js';
import { startDatabaseProxy } from './support/database-proxy.js';
import { lockTable, waitForBlockedQueries } from './support/locks.js';
import { setUpDatabase, startTestServer } from './support/server.js';

const database = setUpDatabase();
let proxy;
let server;

beforeEach(async () => {
  proxy = await startDatabaseProxy(database);
  server = await startTestServer(proxy, { DATABASE_POOL_SIZE: '2' });
});

test('health answers 200 while the database is reachable', async () => {
  const response = await server.request('/health');

  expect([response.status, response.body]).toEqual([200, { status: 'ok' }]);
});

test.each([
  ['health', () => server.request('/health')],
  ['an upload', () => server.upload()],
  ['a withdrawal', () => server.withdraw()],
])('%s gets 503 with Retry-After during an outage', async (_name, sendRequest) => {
  await server.request('/health');
  proxy.goOffline();

  const { status, headers, body } = await sendRequest();

  expect([status, headers.get('Retry-After')]).toEqual([503, '30']);
  expect(body.error.code).toBe('database_unavailable');
});

test('lists tutorials during an outage', async () => {
  proxy.goOffline();

  expect((await server.request('/tutorials')).status).toBe(200);
});

test('answers 503 when PostgreSQL terminates the connection during a transaction', async () => {
  await lockTable(database, 'records');
  const upload = server.upload();
  await waitForBlockedQueries(database, 1);

  await database.queryRows(
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = current_database() and wait_event_type = 'Lock'`,
  );

  expect((await upload).status).toBe(503);
});

test('recovers from more outages than the pool has connections', async () => {
  for (let outageIndex = 0; outageIndex < 5; outageIndex += 1) {
    await server.upload();
    proxy.goOffline();
    await server.upload();
    proxy.goOnline();
  }

  expect((await server.upload()).status).toBe(200);
});

test('loses no acknowledged batch when connections drop under load', async () => {
  const acknowledgedDays = [];
  async function uploadDay(dayOffset) {
    const { status } = await server.upload({ records: [buildEntry(dayOffset)] });
    if (status !== 200) throw new Error(`dayOffset ${dayOffset} got status ${status}`);
    acknowledgedDays.push(dayOffset);
  }

  for (let round = 0; round < 10; round += 1) {
    proxy.goOnline();
    const uploads = [0, 1, 2, 3, 4].map((index) => uploadDay(round * 5 + index));
    await Promise.any(uploads);
    proxy.goOffline();
    await Promise.allSettled(uploads);
  }

  const storedDays = (await database.readRecords()).map((record) => record.dayOffset);
  expect(acknowledgedDays.length).toBeGreaterThanOrEqual(10);
  expect(storedDays).toEqual(expect.arrayContaining(acknowledgedDays));
});
