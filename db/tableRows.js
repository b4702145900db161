// Reads and writes whole tables. Identifiers in these statements come from the connection's own
// schema, never from a backup file.

/**
 * @typedef {object} Table
 * @property {string} name
 * @property {string[]} columns Generated columns are omitted.
 * @property {string[]} keyColumns The columns in whose order SQLite stores the rows.
 */

/** @typedef {{table: string, columns: string[], rows: (string | number | null)[][]}} RowPage */

const PAGE_ROW_COUNT = 500;
const MAX_PARAMETER_COUNT = 3000;

const quoteNames = (names) => names.map((name) => `"${name}"`).join(', ');
const createPlaceholders = (values) => `(${values.map(() => '?').join(', ')})`;

async function describeTable(connection, { name, hasNoRowid }) {
  const columns = await connection.getAllAsync('SELECT name, pk FROM pragma_table_info(?)', [name]);
  const primaryKey = columns.filter(({ pk }) => pk > 0).sort((left, right) => left.pk - right.pk);
  return {
    name,
    columns: columns.map((column) => column.name),
    keyColumns: hasNoRowid ? primaryKey.map((column) => column.name) : ['rowid'],
  };
}

/** @returns {Promise<Table[]>} In order of creation, which puts most parents before children. */
export async function listTables(connection) {
  const rows = await connection.getAllAsync(
    `SELECT object.name, list.wr AS hasNoRowid
     FROM sqlite_schema AS object JOIN pragma_table_list AS list ON list.name = object.name
     WHERE object.type = 'table' AND list.schema = 'main' AND object.name NOT GLOB 'sqlite_*'
     ORDER BY object.rowid`,
  );
  const tables = [];
  for (const row of rows) tables.push(await describeTable(connection, row));
  return tables;
}

async function countRows(connection, tables) {
  const counts = tables.map((table) => `(SELECT count(*) FROM "${table.name}")`);
  const { rowCount } = await connection.getFirstAsync(`SELECT ${counts.join(' + ')} AS rowCount`);
  return rowCount;
}

async function readTablePages(connection, table, onRows) {
  const keyNames = quoteNames(table.keyColumns);
  const selection = table.keyColumns.includes('rowid') ? 'rowid AS rowid, *' : '*';
  let lastKey = [];
  for (;;) {
    const filter = lastKey.length > 0 ? `WHERE (${keyNames}) > ${createPlaceholders(lastKey)}` : '';
    const rows = await connection.getAllAsync(
      `SELECT ${selection} FROM "${table.name}" ${filter}
       ORDER BY ${keyNames} LIMIT ${PAGE_ROW_COUNT}`,
      lastKey,
    );
    if (rows.length === 0) return;
    await onRows(rows.map((row) => table.columns.map((column) => row[column])));
    lastKey = table.keyColumns.map((column) => rows[rows.length - 1][column]);
  }
}

/**
 * Passes every row of every table to onPage, in pages of bounded size.
 * @param {(page: RowPage, completedFraction: number) => Promise<void>} onPage
 */
export async function readAllRows(connection, onPage) {
  const tables = await listTables(connection);
  const totalRowCount = await countRows(connection, tables);
  let readRowCount = 0;
  for (const table of tables) {
    await readTablePages(connection, table, (rows) => {
      readRowCount += rows.length;
      const page = { table: table.name, columns: table.columns, rows };
      return onPage(page, readRowCount / totalRowCount);
    });
  }
}

/** @param {Table} table */
async function insertRows(connection, table, rows) {
  const batchSize = Math.floor(MAX_PARAMETER_COUNT / table.columns.length);
  for (let index = 0; index < rows.length; index += batchSize) {
    const batch = rows.slice(index, index + batchSize);
    await connection.runAsync(
      `INSERT INTO "${table.name}" (${quoteNames(table.columns)})
       VALUES ${batch.map(createPlaceholders).join(', ')}`,
      batch.flat(),
    );
  }
}

export class SchemaMismatchError extends Error {
  constructor(page) {
    super(`table ${page.table} with columns ${page.columns.join(', ')} is not in the schema`);
    this.name = 'SchemaMismatchError';
  }
}

/**
 * Empties every table, then lets fillTables insert the new rows. Call it inside a transaction.
 * Triggers are dropped meanwhile, because the rows that they maintain are replaced too.
 * @param {(insertPage: (page: RowPage) => Promise<void>) => Promise<void>} fillTables
 */
export async function replaceAllRows(connection, fillTables) {
  const tables = await listTables(connection);
  const triggers = await connection.getAllAsync(
    "SELECT name, sql FROM sqlite_schema WHERE type = 'trigger' ORDER BY rowid",
  );
  await connection.execAsync(
    [
      'PRAGMA defer_foreign_keys = ON',
      ...triggers.map((trigger) => `DROP TRIGGER "${trigger.name}"`),
      ...tables.map((table) => `DELETE FROM "${table.name}"`).reverse(),
    ].join(';'),
  );

  await fillTables(async (page) => {
    const table = tables.find(({ name }) => name === page.table);
    if (JSON.stringify(table?.columns) !== JSON.stringify(page.columns)) {
      throw new SchemaMismatchError(page);
    }
    await insertRows(connection, table, page.rows);
  });

  for (const trigger of triggers) await connection.execAsync(trigger.sql);
}

/** Removes deleted content from the database file and its WAL. Call it outside a transaction. */
export function compactDatabase(connection) {
  return connection.execAsync('VACUUM; PRAGMA wal_checkpoint(TRUNCATE);');
}
