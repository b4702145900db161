import { MAX_BATCH_RECORD_COUNT } from '../../constants/research';
import {
  assignBatchRecords,
  completeBatch,
  deleteEmptyBatches,
  listBatches,
  updateBatch,
} from '../../db/research/batches';
import { clearResearchData, updateSequenceNumber } from '../../db/research/identity';
import { requeueAllRecords } from '../../db/research/queue';
import { getPayloadContext, listBatchCandidates } from '../../db/research/sources';
import { updateSettings } from '../../db/settings';
import { buildRecord } from '../../lib/research/buildRecord';
import { countFittingRecords } from '../../lib/research/countFittingRecords';
import { applyFailure } from '../../lib/research/retrySchedule';
import { getCurrentTimestamp } from '../../lib/timestamps';
import { loadParticipation } from './credentials';

const STATUS_WITHDRAWN = 410;

/** Fills the batch from current rows and returns its request body, or null if none may be sent. */
async function prepareRequest(services, connection, batchId) {
  const { identity, credentials } = await loadParticipation(services, connection);
  if (!credentials.participantId || identity.isPaused) return null;

  const context = await getPayloadContext(connection);
  const sources = await listBatchCandidates(connection, batchId, MAX_BATCH_RECORD_COUNT);
  const records = sources.map((source) => buildRecord(source, context));
  const recordCount = countFittingRecords(records);
  const sourceIds = sources.slice(0, recordCount).map(({ sourceId }) => sourceId);
  await assignBatchRecords(connection, batchId, sourceIds);
  await deleteEmptyBatches(connection);
  if (recordCount === 0) return null;

  const sequenceNumber = identity.sequenceNumber + 1;
  await updateSequenceNumber(connection, sequenceNumber);
  return {
    participantId: credentials.participantId,
    consentVersion: identity.consentVersion,
    birthYearRange: context.birthYearRange,
    sequenceNumber,
    records: records.slice(0, recordCount).filter((record) => record !== null),
  };
}

async function storeOutcome({ clock }, connection, batchId, { result, error }) {
  const batch = (await listBatches(connection)).find(({ id }) => id === batchId);
  // A withdrawal, consent, restore or Retry removed the batch while the request was in flight.
  if (!batch) return;

  if (error?.status === STATUS_WITHDRAWN) {
    await clearResearchData(connection);
  } else if (error) {
    const failure = applyFailure(batch.attemptCount, error, clock.getNow().getTime());
    await updateBatch(connection, { ...batch, ...failure });
  } else if (result.lastSequenceNumber !== undefined) {
    await updateSequenceNumber(connection, result.lastSequenceNumber);
    await requeueAllRecords(connection);
  } else {
    await completeBatch(connection, batchId);
    await updateSettings(connection, { lastUploadAt: getCurrentTimestamp(clock) });
  }
}

/** Makes one attempt for a new or pending batch. The database is free during the request. */
export async function attemptBatch(services, batchId) {
  const { database, researchApi } = services;
  const body = await database.write((connection) => prepareRequest(services, connection, batchId));
  if (!body) return;

  const outcome = await researchApi.sendBatch(body).then(
    (result) => ({ result }),
    (error) => ({ error }),
  );
  await database.write((connection) => storeOutcome(services, connection, batchId, outcome));
}
