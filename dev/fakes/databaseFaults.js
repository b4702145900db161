/** Injects failures and latency into the connections that wrapConnection returns. */
export function createDatabaseFaults() {
  const faults = {
    shouldFailReads: false,
    shouldFailWrites: false,
    readDelayMilliseconds: 0,

    /** @param {import('../../db/createDatabase').Connection} connection */
    wrapConnection: (connection) => ({
      async execAsync(sql) {
        if (faults.shouldFailWrites && sql === 'COMMIT') {
          throw new Error('SQLITE_FULL: database or disk is full');
        }
        return connection.execAsync(sql);
      },
      runAsync: (sql, parameters = []) => connection.runAsync(sql, parameters),
      getAllAsync: (sql, parameters = []) => runRead(() => connection.getAllAsync(sql, parameters)),
      getFirstAsync: (sql, parameters = []) =>
        runRead(() => connection.getFirstAsync(sql, parameters)),
      isInTransactionAsync: () => connection.isInTransactionAsync(),
      closeAsync: () => connection.closeAsync(),
    }),
  };

  async function runRead(read) {
    if (faults.readDelayMilliseconds > 0) {
      await new Promise((resolve) => setTimeout(resolve, faults.readDelayMilliseconds));
    }
    if (faults.shouldFailReads) throw new Error('SQLITE_IOERR: disk I/O error');
    return read();
  }

  return faults;
}
