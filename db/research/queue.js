// Triggers on entries, findings and profile keep research_records current: see the migration.

/** Queues the rows that predate the consent. The first entry comes first and sets origin_date. */
export function queueExistingRecords(connection) {
  return connection.execAsync(`
    INSERT INTO research_records (source_id, record_key, date)
    SELECT date, 'entry', date FROM entries ORDER BY date;
    INSERT INTO research_records (source_id, record_key, date)
    SELECT id, 'finding_' || type, start_date FROM findings ORDER BY start_at;
  `);
}

export async function countExistingRecords(connection) {
  const { recordCount } = await connection.getFirstAsync(
    'SELECT (SELECT count(*) FROM entries) + (SELECT count(*) FROM findings) AS recordCount',
  );
  return recordCount;
}

export function queueCondition(connection) {
  return connection.runAsync(
    `INSERT INTO research_records (source_id, record_key)
     SELECT 'profile', 'profile' FROM profile WHERE condition_code <> 'other'
     ON CONFLICT DO UPDATE SET is_deleted = 0, is_sent = 0, batch_id = NULL`,
  );
}

export function queueConditionDeletion(connection) {
  return connection.runAsync(
    `UPDATE research_records SET is_deleted = 1, is_sent = 0, batch_id = NULL
     WHERE source_id = 'profile'`,
  );
}

/** Queues every shared record again, outside any batch. */
export function requeueAllRecords(connection) {
  return connection.execAsync(`
    UPDATE research_records SET is_sent = 0, batch_id = NULL;
    DELETE FROM research_batches;
  `);
}

/** @returns {Promise<{sentCount: number, queuedCount: number, failedCount: number}>} */
export function countRecordsByState(connection) {
  return connection.getFirstAsync(
    `SELECT count(*) FILTER (WHERE is_sent = 1) AS sentCount,
       count(*) FILTER (WHERE is_sent = 0 AND state IS NOT 'failed') AS queuedCount,
       count(*) FILTER (WHERE state = 'failed') AS failedCount
     FROM research_records LEFT JOIN research_batches ON research_batches.id = batch_id`,
  );
}
