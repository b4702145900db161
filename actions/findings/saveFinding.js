import { deleteFindingDraft } from '../../db/findingDrafts';
import { deleteFinding, upsertFinding } from '../../db/findings';

// The draft is deleted in the same transaction, so that a crash cannot bring it back.

export function saveFinding({ database }, finding) {
  return database.write(async (connection) => {
    await upsertFinding(connection, finding);
    await deleteFindingDraft(connection);
  });
}

/** Deletes a finding. Its photo files remain until the next sweepPhotos. */
export function removeFinding({ database }, findingId) {
  return database.write(async (connection) => {
    await deleteFinding(connection, findingId);
    await deleteFindingDraft(connection);
  });
}
