import { loadConfig } from '../config.js';
import { migrateDatabase } from '../db/admin.js';
import { runCommand } from './run-command.js';

await runCommand(async () => {
  await migrateDatabase(loadConfig().databaseUrl);
  console.log('The database schema is current.');
});
