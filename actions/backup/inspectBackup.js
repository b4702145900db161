import { BackupError } from '../../lib/backup/BackupError';
import { matchesKeyCheck } from '../../lib/backup/header';
import { getParticipantId } from '../research/backupIdentity';
import { deriveBackupKey } from './deriveBackupKey';
import { readBackup, readBackupHeader } from './readBackup';

/**
 * @typedef {{uri: string, name: string, header: import('../../lib/backup/header').BackupHeader}} BackupFile
 *
 * @typedef {object} InspectedFields
 * @property {Uint8Array} key
 * @property {import('../../lib/backup/payloads').BackupManifest} manifest
 * @property {boolean} replacesParticipant Restoring withdraws this phone's research identity.
 *
 * @typedef {BackupFile & InspectedFields} InspectedBackup
 */

/** @returns {Promise<BackupFile | null>} null when the user cancels the picker. */
export async function pickBackupFile(services) {
  const file = await services.documents.pickFile();
  return file && { ...file, header: await readBackupHeader(services, file.uri) };
}

/**
 * Verifies the whole file and changes nothing.
 * @param {BackupFile} file
 * @returns {Promise<InspectedBackup>}
 */
export async function inspectBackup(services, file, { password, onProgress } = {}) {
  const key = await deriveBackupKey(services, file.header, password, onProgress);
  if (!matchesKeyCheck(key, file.header)) {
    const code = file.header.scrypt ? 'wrongPassword' : 'altered';
    throw new BackupError(code, 'the key does not match header.keyCheck');
  }
  const onFraction = (fraction) => onProgress?.({ step: 'check', fraction });
  const manifest = await readBackup(services, { uri: file.uri, key }, { onFraction });
  const participantId = await services.database.read((connection) =>
    getParticipantId(services, connection),
  );
  const replacesParticipant = participantId !== null && participantId !== manifest.participantId;
  return { ...file, key, manifest, replacesParticipant };
}
