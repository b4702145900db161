import { expect, test } from 'vitest';
import { buildEntry, PARTICIPANT_ID } from './support/client.js';
import { setUpDatabase, startTestServer } from './support/server.js';

const database = setUpDatabase();

test('logs only the method, route, status and duration of a request', async () => {
  const server = await startTestServer(database);

  await server.upload();

  expect(server.logLines.map((line) => JSON.parse(line))).toEqual([
    {
      level: 30,
      time: expect.any(Number),
      method: 'POST',
      route: '/research/batches',
      status: 200,
      durationMs: expect.any(Number),
      msg: 'request completed',
    },
  ]);
});

test('does not log the URL of an unknown route', async () => {
  const server = await startTestServer(database);

  await server.request(`/research/${PARTICIPANT_ID}`);

  expect(JSON.parse(server.logLines[0])).toMatchObject({ route: '/*', status: 404 });
});

test('logs the code of a failed query without its parameters', async ({ onTestFinished }) => {
  await database.queryRows('alter table records add constraint refuse_all check (false)');
  onTestFinished(() => database.queryRows('alter table records drop constraint refuse_all'));
  const server = await startTestServer(database);

  const response = await server.upload({ records: [buildEntry(0, { marker_key: 1 })] });

  expect(JSON.parse(server.logLines[0]).error.cause.code).toBe('23514');
  expect(server.logLines.join() + JSON.stringify(response.body)).not.toContain('marker_key');
});
