/**
 * @typedef {object} UploadBatch
 * @property {string} id
 * @property {'pending' | 'failed'} state
 * @property {number} attemptCount
 * @property {number | null} nextAttemptTime Epoch milliseconds; null means the next app start.
 * @property {string | null} lastError 'no_response' or 'HTTP <status>'.
 */

/** @returns {Promise<UploadBatch[]>} */
export function listBatches(connection) {
  return connection.getAllAsync(
    `SELECT id, state, attempt_count AS attemptCount, next_attempt_time AS nextAttemptTime,
       last_error AS lastError
     FROM research_batches ORDER BY rowid`,
  );
}

export async function hasUnbatchedRecords(connection) {
  const row = await connection.getFirstAsync(
    'SELECT 1 FROM research_records WHERE batch_id IS NULL AND is_sent = 0 LIMIT 1',
  );
  return row !== null;
}

/** Creates the batch if it is new, and makes sourceIds its only records. */
export async function assignBatchRecords(connection, batchId, sourceIds) {
  await connection.runAsync('INSERT INTO research_batches (id) VALUES (?) ON CONFLICT DO NOTHING', [
    batchId,
  ]);
  await connection.runAsync('UPDATE research_records SET batch_id = NULL WHERE batch_id = ?', [
    batchId,
  ]);
  await connection.runAsync(
    'UPDATE research_records SET batch_id = ? WHERE source_id IN (SELECT value FROM json_each(?))',
    [batchId, JSON.stringify(sourceIds)],
  );
}

/** Deletes the batches whose records have all changed since, and so have left them. */
export function deleteEmptyBatches(connection) {
  return connection.runAsync(
    `DELETE FROM research_batches
     WHERE NOT EXISTS (SELECT 1 FROM research_records WHERE batch_id = research_batches.id)`,
  );
}

/** Marks the records that are still in the batch as sent, and drops the acknowledged deletions. */
export async function completeBatch(connection, batchId) {
  await connection.runAsync('DELETE FROM research_records WHERE batch_id = ? AND is_deleted = 1', [
    batchId,
  ]);
  await connection.runAsync('UPDATE research_records SET is_sent = 1 WHERE batch_id = ?', [
    batchId,
  ]);
  await connection.runAsync('DELETE FROM research_batches WHERE id = ?', [batchId]);
}

/** @param {UploadBatch} batch */
export function updateBatch(connection, { id, state, attemptCount, nextAttemptTime, lastError }) {
  return connection.runAsync(
    `UPDATE research_batches SET state = ?, attempt_count = ?, next_attempt_time = ?, last_error = ?
     WHERE id = ?`,
    [state, attemptCount, nextAttemptTime, lastError, id],
  );
}

export function makePendingBatchesDue(connection) {
  return connection.runAsync(
    "UPDATE research_batches SET next_attempt_time = 0 WHERE state = 'pending'",
  );
}

/** Returns the records of all batches, failed ones included, to the queue with no attempts. */
export function deleteAllBatches(connection) {
  return connection.runAsync('DELETE FROM research_batches');
}
