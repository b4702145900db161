import { updateMode } from '../profile';
import { updateSettings } from '../settings';

/**
 * @typedef {object} ResearchIdentity
 * @property {string} participantHash
 * @property {string} consentVersion
 * @property {string} consentedAt
 * @property {boolean} sharesCondition
 * @property {string | null} originDate The date of dayOffset 0; null until a record is queued.
 * @property {number} sequenceNumber The number of the latest attempt.
 * @property {boolean} isPaused True from a restore until the user confirms.
 */

/** @returns {Promise<ResearchIdentity | null>} */
export async function getResearchIdentity(connection) {
  const row = await connection.getFirstAsync(
    `SELECT participant_hash AS participantHash, consent_version AS consentVersion,
       consented_at AS consentedAt, shares_condition AS sharesCondition,
       origin_date AS originDate, sequence_number AS sequenceNumber, is_paused AS isPaused
     FROM research_identity`,
  );
  return (
    row && { ...row, sharesCondition: row.sharesCondition === 1, isPaused: row.isPaused === 1 }
  );
}

export function insertResearchIdentity(connection, identity) {
  return connection.runAsync(
    `INSERT INTO research_identity (participant_hash, consent_version, consented_at, shares_condition)
     VALUES (?, ?, ?, ?)`,
    [
      identity.participantHash,
      identity.consentVersion,
      identity.consentedAt,
      Number(identity.sharesCondition),
    ],
  );
}

export function updateSequenceNumber(connection, sequenceNumber) {
  return connection.runAsync('UPDATE research_identity SET sequence_number = ?', [sequenceNumber]);
}

export function updatePaused(connection, isPaused) {
  return connection.runAsync('UPDATE research_identity SET is_paused = ?', [Number(isPaused)]);
}

export function updateSharesCondition(connection, sharesCondition) {
  return connection.runAsync('UPDATE research_identity SET shares_condition = ?', [
    Number(sharesCondition),
  ]);
}

/** Deletes the identity and the queue, and switches to documentation mode. */
export async function clearResearchData(connection) {
  await connection.execAsync(`
    DELETE FROM research_identity;
    DELETE FROM research_records;
    DELETE FROM research_batches;
  `);
  await updateMode(connection, { mode: 'documentation', birthYearRange: null });
  await updateSettings(connection, { lastUploadAt: null });
}
