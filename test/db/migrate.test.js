import { createDatabase } from '../../db/createDatabase';
import { migrateDatabase, NewerSchemaError } from '../../db/migrate';
import { createTestServices } from '../support/createTestServices';

const CREATE_FIRST = 'CREATE TABLE first (value TEXT)';
const CREATE_SECOND = 'CREATE TABLE second (value TEXT)';

async function createEmptyDatabase() {
  return createDatabase(await createTestServices().openConnection('test.db'));
}

function getSchema(database) {
  return database.read((connection) =>
    connection.getFirstAsync(
      `SELECT user_version AS version, (SELECT group_concat(name) FROM sqlite_schema) AS tables
       FROM pragma_user_version`,
    ),
  );
}

test('migrateDatabase applies only the pending migrations', async () => {
  const database = await createEmptyDatabase();
  await migrateDatabase(database, [CREATE_FIRST]);

  await migrateDatabase(database, [CREATE_FIRST, CREATE_SECOND]);

  expect(await getSchema(database)).toEqual({ version: 2, tables: 'first,second' });
});

test('a migration that fails halfway leaves the previous version', async () => {
  const database = await createEmptyDatabase();

  const result = migrateDatabase(database, [CREATE_FIRST, `${CREATE_SECOND}; INVALID SQL`]);

  await expect(result).rejects.toThrow('syntax error');
  expect(await getSchema(database)).toEqual({ version: 1, tables: 'first' });
});

test('a database from a newer app is refused and unchanged', async () => {
  const database = await createEmptyDatabase();
  await migrateDatabase(database, [CREATE_FIRST, CREATE_SECOND]);

  await expect(migrateDatabase(database, [CREATE_FIRST])).rejects.toThrow(NewerSchemaError);

  expect(await getSchema(database)).toEqual({ version: 2, tables: 'first,second' });
});
