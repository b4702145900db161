import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createClient } from './support/client.js';
import { startDatabaseProxy } from './support/database-proxy.js';
import { dropDatabase, generateDatabaseUrl } from './support/database.js';
import { lockTable, waitForBlockedQueries } from './support/locks.js';
import { getCommandPath, startServerProcess } from './support/server-process.js';
import { setUpDatabase } from './support/server.js';

const database = setUpDatabase();

test('dev creates and migrates a missing database', async () => {
  const databaseUrl = generateDatabaseUrl();
  onTestFinished(() => dropDatabase(databaseUrl));
  const server = await startServerProcess('dev', { DATABASE_URL: databaseUrl });
  onTestFinished(server.stop);

  expect((await createClient(server.url).upload()).body).toEqual({ accepted: 1 });
});

test('dev prints one line when PostgreSQL is unreachable', async () => {
  const proxy = await startDatabaseProxy(database);
  proxy.goOffline();

  const result = promisify(execFile)(process.execPath, [getCommandPath('dev')], {
    env: { ...process.env, DATABASE_URL: proxy.url },
  });

  await expect(result).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^Cannot connect to PostgreSQL .* DATABASE_URL .*\n$/),
  });
});

test('serve completes a request in progress after SIGTERM', async () => {
  const server = await startServerProcess('serve', { DATABASE_URL: database.url });
  onTestFinished(server.stop);
  const client = createClient(server.url);
  const unlockRecords = await lockTable(database, 'records');
  const upload = client.upload();
  await waitForBlockedQueries(database, 1);

  const exitCode = server.stop();
  await vi.waitFor(() => expect(client.request('/health')).rejects.toThrow(), { timeout: 5_000 });
  await unlockRecords();

  expect((await upload).status).toBe(200);
  expect(await exitCode).toBe(0);
});
