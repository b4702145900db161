import { beforeAll, beforeEach, onTestFinished } from 'vitest';
import { parseConfig } from '../../src/config.js';
import { createLogger } from '../../src/logger.js';
import { startServer } from '../../src/server.js';
import { createClient } from './client.js';
import { createTestDatabase } from './database.js';

/** Gives the test file a database of its own, which is empty at the start of each test. */
export function setUpDatabase() {
  const database = {};
  beforeAll(async () => {
    Object.assign(database, await createTestDatabase());
    return database.drop;
  });
  beforeEach(async () => {
    await database.clear();
  });
  return database;
}

/** Starts a server on a free loopback port for the duration of the current test. */
export async function startTestServer(database, environment = {}) {
  const config = parseConfig({
    DATABASE_URL: database.url,
    HOST: '127.0.0.1',
    PORT: '0',
    ...environment,
  });
  const logLines = [];
  const logger = createLogger('debug', { write: (line) => logLines.push(line) });
  const server = await startServer(config, logger);
  onTestFinished(server.close);
  return { ...createClient(`http://127.0.0.1:${server.port}`), logLines };
}
