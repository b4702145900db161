import { createDatabase } from '../../db/createDatabase';
import { createTestServices } from '../support/createTestServices';

async function createNumberDatabase() {
  const database = await createDatabase(await createTestServices().openConnection('test.db'));
  await database.write((connection) =>
    connection.execAsync(`
      CREATE TABLE numbers (value INTEGER PRIMARY KEY);
      CREATE TABLE links (value INTEGER REFERENCES numbers (value));`),
  );
  return database;
}

const insertNumber = (connection, value) =>
  connection.runAsync('INSERT INTO numbers VALUES (?)', [value]);
const listNumbers = (connection) => connection.getAllAsync('SELECT value FROM numbers');

async function insertThenFail(connection) {
  await insertNumber(connection, 1);
  throw new Error('injected failure');
}

test('write rolls back a task that throws', async () => {
  const database = await createNumberDatabase();

  await expect(database.write(insertThenFail)).rejects.toThrow('injected failure');

  expect(await database.read(listNumbers)).toEqual([]);
});

test('a failing write does not roll back a write that overlaps it', async () => {
  const database = await createNumberDatabase();

  await Promise.allSettled([
    database.write(insertThenFail),
    database.write((connection) => insertNumber(connection, 2)),
  ]);

  expect(await database.read(listNumbers)).toEqual([{ value: 2 }]);
});

test('a read waits for the write before it', async () => {
  const database = await createNumberDatabase();

  const [, numbers] = await Promise.all([
    database.write(async (connection) => {
      await insertNumber(connection, 1);
      await insertNumber(connection, 2);
    }),
    database.read(listNumbers),
  ]);

  expect(numbers).toEqual([{ value: 1 }, { value: 2 }]);
});

test('foreign keys are enforced inside a transaction', async () => {
  const database = await createNumberDatabase();

  const result = database.write((connection) =>
    connection.runAsync('INSERT INTO links VALUES (7)'),
  );

  await expect(result).rejects.toThrow('FOREIGN KEY');
});

test('listeners hear a commit and not a rollback', async () => {
  const database = await createNumberDatabase();
  const listener = jest.fn();
  database.subscribe(listener);

  await Promise.allSettled([
    database.write(insertThenFail),
    database.write((connection) => insertNumber(connection, 2)),
  ]);

  expect(listener).toHaveBeenCalledTimes(1);
});
