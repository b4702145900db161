import { randomUUID } from 'node:crypto';
import { loadDevelopmentConfig } from '../../src/config.js';
import {
  createDatabaseIfMissing,
  migrateDatabase,
  replaceDatabaseName,
  runMaintenanceStatement,
  withClient,
} from '../../src/db/admin.js';

/** Returns the URL of a database that does not exist yet, on the server of DATABASE_URL. */
export function generateDatabaseUrl() {
  const databaseName = `okapi_test_${randomUUID().replaceAll('-', '')}`;
  return replaceDatabaseName(loadDevelopmentConfig().databaseUrl, databaseName);
}

export function dropDatabase(databaseUrl) {
  return runMaintenanceStatement(
    databaseUrl,
    (identifier) => `drop database if exists ${identifier} with (force)`,
  );
}

export async function createTestDatabase() {
  const url = generateDatabaseUrl();
  await createDatabaseIfMissing(url);
  await migrateDatabase(url);

  async function queryRows(text, values) {
    const { rows } = await withClient(url, (client) => client.query(text, values));
    return rows;
  }

  return {
    url,
    queryRows,
    readRecords: () =>
      queryRows(
        `select key, day_offset as "dayOffset", payload as "values"
         from records order by day_offset, key, identity`,
      ),
    clear: () => queryRows('delete from records; delete from participants'),
    drop: () => dropDatabase(url),
  };
}
