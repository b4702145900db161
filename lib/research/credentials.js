import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

/**
 * What secure storage holds, as one item so that each change is atomic.
 * @typedef {object} Credentials
 * @property {string | null} participantId
 * @property {string[]} pendingWithdrawalIds
 * @property {{participantId: string | null}} [stagedRestore] The identity in a backup whose
 *   restore transaction may or may not have committed.
 */

/** @type {Credentials} */
export const EMPTY_CREDENTIALS = { participantId: null, pendingWithdrawalIds: [] };

export function hashParticipantId(participantId) {
  return bytesToHex(sha256(utf8ToBytes(participantId)));
}

/** The participant ID authorizes deletion, so screens show only the start of its hash. */
export function formatParticipantNumber(participantHash) {
  return `${participantHash.slice(0, 4)}-${participantHash.slice(4, 8)}`.toUpperCase();
}

/** Moves the active participant ID, if there is one, to the pending withdrawals. */
export function retireParticipantId({ participantId, pendingWithdrawalIds }) {
  return {
    participantId: null,
    pendingWithdrawalIds: participantId
      ? [...pendingWithdrawalIds, participantId]
      : pendingWithdrawalIds,
  };
}

/**
 * Returns the credentials that agree with the database. Secure storage is written before the
 * database commits, so participantHash decides whether a consent or restore took place.
 * @param {Credentials} credentials
 * @param {string | undefined} participantHash
 * @returns {Credentials}
 */
export function reconcileCredentials(credentials, participantHash) {
  const { participantId, pendingWithdrawalIds, stagedRestore } = credentials;
  const isActive = (id) =>
    id !== null && hashParticipantId(id) === participantHash && !pendingWithdrawalIds.includes(id);

  if (isActive(participantId)) return { participantId, pendingWithdrawalIds };
  // iOS keeps an ID across a reinstall. It is not withdrawn: a backup may still use it.
  if (!stagedRestore) return { participantId: null, pendingWithdrawalIds };
  return {
    ...retireParticipantId(credentials),
    participantId: isActive(stagedRestore.participantId) ? stagedRestore.participantId : null,
  };
}
