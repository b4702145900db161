import { and, eq, inArray, sql } from 'drizzle-orm';
import { hashParticipantId } from './participants.js';
import { withTransaction } from './pool.js';
import { participants, records } from './schema.js';

/** Converts records to table rows. Of several records with one identity, the last one is kept. */
export function convertToRows(batchRecords) {
  const rowsByIdentity = new Map();
  for (const { key, dayOffset, recordId, values } of batchRecords) {
    const identity = recordId?.toLowerCase() ?? `${key}:${dayOffset}`;
    rowsByIdentity.set(identity, { identity, key, day_offset: dayOffset, payload: values });
  }
  return [...rowsByIdentity.values()];
}

/**
 * Creates or updates the participant and returns the export ID, or undefined if the participant
 * has withdrawn or the batch is outdated. The row stays locked in either case.
 */
export async function upsertParticipant(transaction, batch) {
  const { rows } = await transaction.execute(sql`
    insert into participants as stored
      (id_hash, export_id, consent_version, birth_year_range, last_sequence_number)
    values (
      ${hashParticipantId(batch.participantId)}, gen_random_uuid(), ${batch.consentVersion},
      ${batch.birthYearRange}, ${batch.sequenceNumber ?? null}
    )
    on conflict (id_hash) do update set
      consent_version = excluded.consent_version,
      birth_year_range = excluded.birth_year_range,
      last_sequence_number = greatest(stored.last_sequence_number, excluded.last_sequence_number)
    where not stored.is_withdrawn
      and (excluded.last_sequence_number < stored.last_sequence_number) is not true
    returning export_id
  `);
  return rows[0]?.export_id;
}

/** Writes all rows with one statement and one JSON parameter. */
function upsertRows(transaction, exportId, rows) {
  return transaction.execute(sql`
    insert into records (export_id, identity, key, day_offset, payload)
    select ${exportId}, identity, key, day_offset, payload
    from jsonb_to_recordset(${JSON.stringify(rows)})
      as batch (identity text, key text, day_offset integer, payload jsonb)
    on conflict (export_id, identity) do update set
      key = excluded.key, day_offset = excluded.day_offset, payload = excluded.payload
  `);
}

function deleteRows(transaction, exportId, rows) {
  const identities = rows.map((row) => row.identity);
  return transaction
    .delete(records)
    .where(and(eq(records.exportId, exportId), inArray(records.identity, identities)));
}

async function getRefusal(transaction, participantId) {
  const [{ isWithdrawn, lastSequenceNumber }] = await transaction
    .select()
    .from(participants)
    .where(eq(participants.idHash, hashParticipantId(participantId)));
  return isWithdrawn ? { status: 'withdrawn' } : { status: 'outdated', lastSequenceNumber };
}

/** Stores a validated batch atomically. The status is 'stored', 'outdated' or 'withdrawn'. */
export function storeBatch(pool, batch) {
  const rows = convertToRows(batch.records);
  const upsertedRows = rows.filter((row) => row.payload !== null);
  const deletedRows = rows.filter((row) => row.payload === null);

  return withTransaction(pool, async (transaction) => {
    const exportId = await upsertParticipant(transaction, batch);
    if (exportId === undefined) return getRefusal(transaction, batch.participantId);

    if (upsertedRows.length > 0) await upsertRows(transaction, exportId, upsertedRows);
    if (deletedRows.length > 0) await deleteRows(transaction, exportId, deletedRows);
    return { status: 'stored' };
  });
}
