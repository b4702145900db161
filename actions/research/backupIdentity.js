import { clearResearchData, updatePaused } from '../../db/research/identity';
import { requeueAllRecords } from '../../db/research/queue';
import { loadParticipation, saveCredentials } from './credentials';

/** Returns the active participant ID, or null. Call it inside a database task. */
export async function getParticipantId(services, connection) {
  const { credentials } = await loadParticipation(services, connection);
  return credentials.participantId;
}

/**
 * Runs replaceTables inside the caller's restore transaction and adopts the backup's
 * participantId, with uploads paused. Once the transaction has committed, a different current
 * identity is withdrawn; after a rollback it stays active. replaceTables must insert
 * research_identity after entries and findings, whose triggers would otherwise queue every row.
 * @param {string | null} participantId
 * @param {() => Promise<unknown>} replaceTables
 */
export async function restoreResearchIdentity(services, connection, participantId, replaceTables) {
  const { credentials } = await loadParticipation(services, connection);
  await clearResearchData(connection);
  await replaceTables();
  await updatePaused(connection, true);
  // The server may hold versions that are newer than the backup.
  await requeueAllRecords(connection);
  await saveCredentials(services, { ...credentials, stagedRestore: { participantId } });
}
