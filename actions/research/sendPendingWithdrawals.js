import { clearResearchData } from '../../db/research/identity';
import { getNextAttemptTime } from '../../lib/research/retrySchedule';
import { loadParticipation, saveCredentials } from './credentials';

/** Clears an identity that an interrupted withdrawal or a restore has left in the database. */
async function clearWithdrawnIdentity(services, connection) {
  const { credentials, isWithdrawn } = await loadParticipation(services, connection);
  if (isWithdrawn) await clearResearchData(connection);
  return credentials;
}

async function listPendingIds(services) {
  const { credentials, isWithdrawn } = await services.database.read((connection) =>
    loadParticipation(services, connection),
  );
  if (isWithdrawn) {
    await services.database.write((connection) => clearWithdrawnIdentity(services, connection));
  }
  return credentials.pendingWithdrawalIds;
}

// The commit also reloads the screens that show the pending state.
function removePendingId(services, participantId) {
  return services.database.write(async (connection) => {
    const credentials = await clearWithdrawnIdentity(services, connection);
    await saveCredentials(services, {
      ...credentials,
      pendingWithdrawalIds: credentials.pendingWithdrawalIds.filter((id) => id !== participantId),
    });
  });
}

/**
 * Sends the deletion requests that are due. Only a 200 removes an ID; no failure is final.
 * @param {Map<string, {attemptCount: number, nextAttemptTime: number | null}>} retries The failed
 *   attempts by participant ID, which this function updates. Clearing it makes every ID due.
 * @returns {Promise<number[]>} The epoch milliseconds of the scheduled attempts.
 */
export async function sendPendingWithdrawals(services, retries) {
  const getCurrentTime = () => services.clock.getNow().getTime();

  for (const participantId of await listPendingIds(services)) {
    const previous = retries.get(participantId) ?? { attemptCount: 0, nextAttemptTime: 0 };
    if (previous.nextAttemptTime === null || previous.nextAttemptTime > getCurrentTime()) continue;
    if (!(await services.connectivity.isConnected())) return [];

    await services.researchApi.withdraw(participantId).then(
      () => {
        retries.delete(participantId);
        return removePendingId(services, participantId);
      },
      (error) => {
        const attemptCount = previous.attemptCount + 1;
        const nextAttemptTime = getNextAttemptTime(attemptCount, error, getCurrentTime());
        retries.set(participantId, { attemptCount, nextAttemptTime });
      },
    );
  }
  return [...retries.values()].flatMap(({ nextAttemptTime }) => nextAttemptTime ?? []);
}
