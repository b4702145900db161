import fs from 'node:fs';
import path from 'node:path';

import { Database } from 'node-sqlite3-wasm';

const openDatabases = new Set();

function openDatabase(filePath) {
  const database = new Database(filePath);
  // node-sqlite3-wasm has no shared memory, so WAL needs the exclusive locking mode. It also
  // enables foreign keys by default, which expo-sqlite does not.
  database.exec('PRAGMA locking_mode = EXCLUSIVE; PRAGMA foreign_keys = OFF');
  openDatabases.add(database);
  return database;
}

function closeDatabase(database) {
  if (openDatabases.delete(database)) database.close();
}

export function closeAllDatabases() {
  openDatabases.forEach(closeDatabase);
}

/** @returns {import('../../db/createDatabase').Connection} */
function createConnection(database) {
  let isClosed = false;

  function getDatabase() {
    if (isClosed) throw new Error('The connection is closed');
    return database;
  }

  // The library builds rows with a null prototype or in another realm; toStrictEqual rejects both.
  const copyRow = (row) => row && { ...row };

  return {
    execAsync: async (sql) => getDatabase().exec(sql),
    runAsync: async (sql, parameters) => getDatabase().run(sql, parameters),
    getAllAsync: async (sql, parameters) => getDatabase().all(sql, parameters).map(copyRow),
    getFirstAsync: async (sql, parameters) => copyRow(getDatabase().get(sql, parameters)),
    isInTransactionAsync: async () => getDatabase().inTransaction,
    async closeAsync() {
      isClosed = true;
    },
  };
}

/**
 * The openConnection and deleteDatabase services on real SQLite. Connections with the same name
 * share one database, so its content survives a restart of the app.
 * @param {{directory?: string}} [options] With directory, databases are files in it.
 */
export function createSqliteStorage({ directory } = {}) {
  const databasesByName = new Map();
  return {
    async openConnection(name) {
      if (!databasesByName.has(name)) {
        databasesByName.set(name, openDatabase(directory && path.join(directory, name)));
      }
      const database = databasesByName.get(name);
      // SQLite rolls back the transaction of a process that ended before its commit.
      if (database.inTransaction) database.exec('ROLLBACK');
      return createConnection(database);
    },

    async deleteDatabase(name) {
      closeDatabase(databasesByName.get(name));
      databasesByName.delete(name);
      if (directory) fs.rmSync(path.join(directory, name), { force: true });
    },
  };
}
