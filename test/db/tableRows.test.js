import { listTables, replaceAllRows } from '../../db/tableRows';
import { readTables } from '../support/backups';
import { createTestDiary } from '../support/createTestDiary';

async function createDiaryWith(sql) {
  const services = await createTestDiary();
  await services.database.write((connection) => connection.execAsync(sql));
  return services;
}

const COUNT_TO_1200 =
  'WITH RECURSIVE counter (n) AS (SELECT 0 UNION ALL SELECT n + 1 FROM counter WHERE n < 1199)';

test('every column has a type that a backup can hold as JSON', async () => {
  const { database } = await createTestDiary();

  const rows = await database.read((connection) =>
    connection.getAllAsync(
      `SELECT DISTINCT info.type FROM sqlite_schema AS object, pragma_table_info(object.name) AS info
       WHERE object.type = 'table' AND object.name NOT GLOB 'sqlite_*' ORDER BY 1`,
    ),
  );

  expect(rows.map((row) => row.type)).toEqual(['INTEGER', 'REAL', 'TEXT']);
});

test('listTables omits generated columns', async () => {
  const { database } = await createDiaryWith('CREATE TABLE added (a TEXT, b TEXT AS (upper(a)))');

  const tables = await database.read(listTables);

  expect(tables.at(-1)).toEqual({ name: 'added', columns: ['a'], keyColumns: ['rowid'] });
});

test.each([
  ['a rowid', '(a INTEGER, b INTEGER)'],
  ['an integer primary key', '(a INTEGER, b INTEGER PRIMARY KEY)'],
  ['a composite key', '(a INTEGER, b INTEGER, PRIMARY KEY (a, b)) WITHOUT ROWID'],
])('readAllRows reads each row of a new table with %s once', async (_, definition) => {
  const services = await createDiaryWith(
    `CREATE TABLE added ${definition}; ${COUNT_TO_1200} INSERT INTO added SELECT n / 7, n FROM counter`,
  );

  const { added } = await readTables(services);

  expect(added.map((row) => row[1])).toEqual([...Array(1200).keys()]);
});

test('replaceAllRows suspends triggers only while it runs', async () => {
  const services = await createDiaryWith(`
    CREATE TABLE added (a TEXT);
    CREATE TABLE log (a TEXT);
    CREATE TRIGGER log_insert AFTER INSERT ON added BEGIN INSERT INTO log VALUES (NEW.a); END`);

  await services.database.write(async (connection) => {
    await replaceAllRows(connection, (insertPage) =>
      insertPage({ table: 'added', columns: ['a'], rows: [['during']] }),
    );
    await connection.runAsync("INSERT INTO added VALUES ('after')");
  });

  expect(await readTables(services)).toEqual({ added: [['during'], ['after']], log: [['after']] });
});
