/**
 * The part of expo-sqlite's SQLiteDatabase that the app uses. Parameters are passed as one array.
 * @typedef {object} Connection
 * @property {(sql: string) => Promise<void>} execAsync
 * @property {(sql: string, parameters?: unknown[]) => Promise<{changes: number}>} runAsync
 * @property {(sql: string, parameters?: unknown[]) => Promise<object[]>} getAllAsync
 * @property {(sql: string, parameters?: unknown[]) => Promise<object | null>} getFirstAsync
 * @property {() => Promise<boolean>} isInTransactionAsync
 * @property {() => Promise<void>} closeAsync
 */

/** @typedef {Awaited<ReturnType<typeof createDatabase>>} Database */

/**
 * Serializes all access to one connection. expo-sqlite's withTransactionAsync absorbs unrelated
 * queries, and withExclusiveTransactionAsync opens a second connection without foreign keys.
 * A task must use the connection it receives: a nested read or write call deadlocks. It must also
 * await each query before the next: on Android, expo-modules-core looks a statement up without a
 * lock, and can reject it as released while another one is being registered.
 * @param {Connection} connection
 */
export async function createDatabase(connection) {
  await connection.execAsync(`
    PRAGMA journal_mode = WAL;
    PRAGMA foreign_keys = ON;
    PRAGMA busy_timeout = 5000;
    PRAGMA secure_delete = ON;
  `);

  const commitListeners = new Set();
  let commitCount = 0;
  let queueTail = Promise.resolve();

  function enqueueTask(task) {
    const result = queueTail.then(() => task(connection));
    queueTail = Promise.allSettled([result]);
    return result;
  }

  async function runTransaction(task) {
    await connection.execAsync('BEGIN IMMEDIATE');
    try {
      const result = await task(connection);
      await connection.execAsync('COMMIT');
      return result;
    } catch (error) {
      // SQLite can roll back by itself on SQLITE_FULL and SQLITE_IOERR.
      if (await connection.isInTransactionAsync()) await connection.execAsync('ROLLBACK');
      throw error;
    }
  }

  return {
    /** Runs task(connection) outside a transaction, with no write between its queries. */
    read: enqueueTask,

    /** Runs task(connection) in a transaction, then notifies the commit listeners. */
    async write(task) {
      const result = await enqueueTask(() => runTransaction(task));
      commitCount += 1;
      commitListeners.forEach((listener) => listener());
      return result;
    },

    /** Calls listener after each commit. Returns the unsubscribe function. */
    subscribe(listener) {
      commitListeners.add(listener);
      return () => commitListeners.delete(listener);
    },

    getCommitCount: () => commitCount,

    close: () => enqueueTask(() => connection.closeAsync()),
  };
}
