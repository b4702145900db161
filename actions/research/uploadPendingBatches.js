import { hasUnbatchedRecords, listBatches } from '../../db/research/batches';
import { attemptBatch } from './attemptBatch';
import { loadParticipation } from './credentials';

/** Returns the batch to attempt now, the time to wait for, or neither. */
async function planNextAttempt(services, connection) {
  const { identity, credentials } = await loadParticipation(services, connection);
  if (!credentials.participantId || identity.isPaused) return {};

  const scheduledBatches = (await listBatches(connection)).filter(
    ({ nextAttemptTime }) => nextAttemptTime !== null,
  );
  // One batch's delay holds back all others, so an outage costs one request per delay.
  const nextAttemptTime = Math.max(...scheduledBatches.map((batch) => batch.nextAttemptTime));
  if (nextAttemptTime > services.clock.getNow().getTime()) return { nextAttemptTime };

  if (scheduledBatches.length > 0) return { batchId: scheduledBatches[0].id };
  return (await hasUnbatchedRecords(connection)) ? { batchId: services.createId() } : {};
}

/**
 * Sends batches one after another until none is due. Calls must not overlap.
 * @returns {Promise<number | null>} The epoch milliseconds of the next scheduled attempt.
 */
export async function uploadPendingBatches(services) {
  for (;;) {
    const { batchId, nextAttemptTime = null } = await services.database.read((connection) =>
      planNextAttempt(services, connection),
    );
    if (!batchId) return nextAttemptTime;
    if (!(await services.connectivity.isConnected())) return null;
    await attemptBatch(services, batchId);
  }
}
