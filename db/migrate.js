import { MIGRATIONS } from './migrations';

export class NewerSchemaError extends Error {
  constructor(storedVersion, supportedVersion) {
    super(`user_version ${storedVersion} is above the supported version ${supportedVersion}`);
    this.name = 'NewerSchemaError';
  }
}

/**
 * Applies each pending migration in its own transaction.
 * @param {import('./createDatabase').Database} database
 * @param {string[]} [migrations]
 */
export async function migrateDatabase(database, migrations = MIGRATIONS) {
  const { user_version: storedVersion } = await database.read((connection) =>
    connection.getFirstAsync('PRAGMA user_version'),
  );
  if (storedVersion > migrations.length) {
    throw new NewerSchemaError(storedVersion, migrations.length);
  }
  for (let version = storedVersion; version < migrations.length; version += 1) {
    await database.write((connection) =>
      connection.execAsync(`${migrations[version]}; PRAGMA user_version = ${version + 1};`),
    );
  }
}
