import { createHash } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import { withTransaction } from './pool.js';
import { participants, records } from './schema.js';

export function hashParticipantId(participantId) {
  return createHash('sha256').update(participantId.toLowerCase()).digest();
}

/** Deletes the participant's data and keeps only the hash, so that a late batch is refused. */
export function withdrawParticipant(pool, participantId) {
  const idHash = hashParticipantId(participantId);

  return withTransaction(pool, async (transaction) => {
    // The no-op update locks an existing row. An unknown ID is inserted because its first batch
    // may still be in transit.
    const [{ exportId }] = await transaction
      .insert(participants)
      .values({ idHash, isWithdrawn: true })
      .onConflictDoUpdate({ target: participants.idHash, set: { idHash: sql`excluded.id_hash` } })
      .returning({ exportId: participants.exportId });
    if (exportId === null) return;

    // A separate statement takes a new snapshot, which includes a batch that held the lock.
    await transaction.delete(records).where(eq(records.exportId, exportId));
    await transaction
      .update(participants)
      .set({
        isWithdrawn: true,
        exportId: null,
        consentVersion: null,
        birthYearRange: null,
        lastSequenceNumber: null,
      })
      .where(eq(participants.idHash, idHash));
  });
}
