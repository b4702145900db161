import { sendPendingWithdrawals } from '../../../actions/research/sendPendingWithdrawals';
import { uploadPendingBatches } from '../../../actions/research/uploadPendingBatches';
import { withdrawFromResearch } from '../../../actions/research/withdrawFromResearch';
import { getProfile } from '../../../db/profile';
import { readSavedValues, storeEntry } from '../../support/entries';
import { createResearchDiary, readResearchStatus } from '../../support/research';
import { listDistinctOutcomes } from '../../support/writeFaults';

const SAVED_VALUES = { '2027-01-13': { pain: 2 }, '2027-01-14': { pain: 3 } };
const OLD_STATE = { mode: 'research', state: 'on', sentCount: 2, serverRecordCount: 2 };
const NEW_STATE = { mode: 'documentation', state: 'off', sentCount: 0, serverRecordCount: 0 };

/** Returns a participant with one sent and one queued entry. */
async function createServices() {
  const services = await createResearchDiary();
  await storeEntry(services, '2027-01-13', { pain: 2 });
  await uploadPendingBatches(services);
  await storeEntry(services, '2027-01-14', { pain: 3 });
  return services;
}

async function withdrawAndSend(services) {
  await withdrawFromResearch(services);
  await sendPendingWithdrawals(services, new Map());
}

async function readStateAfterUploads(services) {
  await sendPendingWithdrawals(services, new Map());
  await uploadPendingBatches(services);

  const { state, sentCount, queuedCount, isWithdrawalPending } = await readResearchStatus(services);
  return {
    mode: (await services.database.read(getProfile)).mode,
    state,
    sentCount,
    queuedCount,
    isWithdrawalPending,
    serverRecordCount: services.researchServer.listRecords().length,
    savedValues: await readSavedValues(services),
  };
}

test.each(['error', 'crash'])(
  'with one %s at each write, a withdrawal has no effect or completes at the next launch',
  async (mode) => {
    const outcomes = await listDistinctOutcomes({
      mode,
      createServices,
      runOperation: withdrawAndSend,
      readState: readStateAfterUploads,
    });

    const sharedState = { queuedCount: 0, isWithdrawalPending: false, savedValues: SAVED_VALUES };
    expect(outcomes).toEqual([
      { isRejected: true, state: { ...OLD_STATE, ...sharedState } },
      { isRejected: true, state: { ...NEW_STATE, ...sharedState } },
      { isRejected: false, state: { ...NEW_STATE, ...sharedState } },
    ]);
  },
);
