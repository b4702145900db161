import { expect, onTestFinished, test } from 'vitest';
import { createDatabaseIfMissing, migrateDatabase } from '../src/db/admin.js';
import { buildEntry } from './support/client.js';
import { dropDatabase, generateDatabaseUrl } from './support/database.js';
import { setUpDatabase, startTestServer } from './support/server.js';

const database = setUpDatabase();

test('migrating a current database keeps its data', async () => {
  await (await startTestServer(database)).upload();

  await migrateDatabase(database.url);

  expect(await database.readRecords()).toEqual([buildEntry(0)]);
});

test('several instances can migrate an empty database at once', async () => {
  const databaseUrl = generateDatabaseUrl();
  onTestFinished(() => dropDatabase(databaseUrl));
  await createDatabaseIfMissing(databaseUrl);

  const results = await Promise.allSettled([1, 2, 3].map(() => migrateDatabase(databaseUrl)));

  expect(results.map((result) => result.status)).toEqual(['fulfilled', 'fulfilled', 'fulfilled']);
});

test('no column holds a time, an address or a serial number', async () => {
  const columns = await database.queryRows(
    `select column_name from information_schema.columns
     where table_schema = 'public' and (
       data_type ~ 'time|date|inet' or column_default like 'nextval%' or is_identity = 'YES'
     )`,
  );

  expect(columns).toEqual([]);
});
