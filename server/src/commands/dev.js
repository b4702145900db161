import { loadDevelopmentConfig } from '../config.js';
import { createDatabaseIfMissing, migrateDatabase } from '../db/admin.js';
import { createLogger } from '../logger.js';
import { serveUntilSignal } from '../server.js';
import { runCommand } from './run-command.js';

await runCommand(async () => {
  const config = loadDevelopmentConfig();
  await createDatabaseIfMissing(config.databaseUrl);
  await migrateDatabase(config.databaseUrl);
  await serveUntilSignal(config, createLogger(config.logLevel));
});
