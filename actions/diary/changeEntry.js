import { deleteEntry, upsertEntry } from '../../db/entries';
import { deleteDraft, upsertDraft } from '../../db/entryDrafts';
import { getCurrentTimestamp } from '../../lib/timestamps';

/** Stores the validated values of date and deletes its draft. */
export function saveEntry(services, { date, templateVersionId, values, note }) {
  const timestamp = getCurrentTimestamp(services.clock);
  return services.database.write(async (connection) => {
    await upsertEntry(connection, {
      id: services.createId(),
      date,
      templateVersionId,
      values,
      note,
      createdAt: timestamp,
      updatedAt: timestamp,
    });
    await deleteDraft(connection, date);
  });
}

/** Stores the unvalidated inputs of date. A saved entry of that date stays unchanged. */
export function saveDraft(services, { date, templateVersionId, inputs, note }) {
  const updatedAt = getCurrentTimestamp(services.clock);
  return services.database.write((connection) =>
    upsertDraft(connection, { date, templateVersionId, inputs, note, updatedAt }),
  );
}

export function discardDraft(services, date) {
  return services.database.write((connection) => deleteDraft(connection, date));
}

export function deleteEntryAndDraft(services, date) {
  return services.database.write(async (connection) => {
    await deleteEntry(connection, date);
    await deleteDraft(connection, date);
  });
}
