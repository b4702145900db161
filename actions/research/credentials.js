import isEqual from 'fast-deep-equal';
import { getResearchIdentity } from '../../db/research/identity';
import {
  EMPTY_CREDENTIALS,
  hashParticipantId,
  reconcileCredentials,
} from '../../lib/research/credentials';

// Both functions run inside a database task, whose queue also serializes secure storage access.

const STORAGE_KEY = 'research.credentials';

/** @param {import('../../lib/research/credentials').Credentials} credentials */
export function saveCredentials({ secureStorage }, credentials) {
  return isEqual(credentials, EMPTY_CREDENTIALS)
    ? secureStorage.removeItem(STORAGE_KEY)
    : secureStorage.setItem(STORAGE_KEY, JSON.stringify(credentials));
}

/**
 * Reads the identity and its credentials, and completes a change that was interrupted between
 * secure storage and the database. Call it before the transaction changes research_identity.
 * isWithdrawn is true if the database still holds an identity whose withdrawal is pending.
 */
export async function loadParticipation(services, connection) {
  const identity = await getResearchIdentity(connection);
  const storedText = await services.secureStorage.getItem(STORAGE_KEY);
  const storedCredentials = storedText ? JSON.parse(storedText) : EMPTY_CREDENTIALS;
  const credentials = reconcileCredentials(storedCredentials, identity?.participantHash);
  if (!isEqual(credentials, storedCredentials)) await saveCredentials(services, credentials);

  const isWithdrawn = credentials.pendingWithdrawalIds.some(
    (id) => hashParticipantId(id) === identity?.participantHash,
  );
  return { identity, credentials, isWithdrawn };
}
