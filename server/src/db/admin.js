import { fileURLToPath } from 'node:url';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { CONNECTION_TIMEOUT_MS, DatabaseUnavailableError } from './pool.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));
const UNDEFINED_DATABASE_SQLSTATE = '3D000';

/** Calls `operation` with a dedicated connection that has no query timeout. */
export async function withClient(databaseUrl, operation) {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect().catch((error) => {
    throw new DatabaseUnavailableError(error);
  });
  // A lost connection emits 'error', which ends the process if there is no listener.
  const connectionLoss = new Promise((_resolve, reject) => client.on('error', reject));
  try {
    return await Promise.race([operation(client), connectionLoss]);
  } finally {
    await client.end();
  }
}

export function replaceDatabaseName(databaseUrl, databaseName) {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Runs a statement about the database of `databaseUrl` from the maintenance database. */
export function runMaintenanceStatement(databaseUrl, buildStatement) {
  const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  return withClient(replaceDatabaseName(databaseUrl, 'postgres'), (client) =>
    client.query(buildStatement(pg.escapeIdentifier(databaseName))),
  );
}

export async function createDatabaseIfMissing(databaseUrl) {
  try {
    await withClient(databaseUrl, (client) => client.query('select 1'));
  } catch (error) {
    if (error.cause?.code !== UNDEFINED_DATABASE_SQLSTATE) throw error;
    await runMaintenanceStatement(databaseUrl, (identifier) => `create database ${identifier}`);
  }
}

export function migrateDatabase(databaseUrl) {
  return withClient(databaseUrl, async (client) => {
    // Serializes instances that migrate at the same time. Disconnecting releases the lock.
    await client.query("select pg_advisory_lock(hashtext('okapi_migrations'))");
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
  });
}
