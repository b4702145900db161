import { listBatches } from '../../db/research/batches';
import { countRecordsByState } from '../../db/research/queue';
import { getSettings } from '../../db/settings';
import { formatParticipantNumber } from '../../lib/research/credentials';
import { loadParticipation } from './credentials';

function getState({ identity, credentials, isWithdrawn }) {
  if (!identity || isWithdrawn) return 'off';
  if (!credentials.participantId) return 'needsConsent';
  return identity.isPaused ? 'paused' : 'on';
}

/** Returns what the Research screen shows. Call it inside a database task. */
export async function getResearchStatus(services, connection) {
  const participation = await loadParticipation(services, connection);
  const { identity, credentials } = participation;
  const batches = await listBatches(connection);
  const { lastUploadAt } = await getSettings(connection);

  return {
    ...(await countRecordsByState(connection)),
    state: getState(participation),
    participantNumber: identity && formatParticipantNumber(identity.participantHash),
    consentedAt: identity?.consentedAt,
    sharesCondition: identity?.sharesCondition,
    lastUploadAt,
    isRetryScheduled: batches.some(({ state, lastError }) => state === 'pending' && lastError),
    lastError: batches.findLast(({ state }) => state === 'failed')?.lastError,
    isWithdrawalPending: credentials.pendingWithdrawalIds.length > 0,
  };
}
