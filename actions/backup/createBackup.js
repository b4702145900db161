import { BACKUP_MIME_TYPE } from '../../constants/backup';
import { updateSettings } from '../../db/settings';
import { getCurrentTimestamp, getDatePart } from '../../lib/timestamps';
import { readBackup } from './readBackup';
import { writeBackup } from './writeBackup';

/** @typedef {{fileName: string, createdAt: string, missingPhotoCount: number}} CreatedBackup */

function createFileName(clock) {
  const timestamp = getCurrentTimestamp(clock);
  const compactTime = timestamp.slice(11, 19).replaceAll(':', '');
  return `okapi-backup-${getDatePart(timestamp)}-${compactTime}.okapi`;
}

async function writeVerifiedBackup(services, uri, options, removeFile) {
  try {
    const { key, manifest, missingPhotoCount } = await writeBackup(services, uri, options);
    const onFraction = (fraction) => options.onProgress?.({ step: 'check', fraction });
    await readBackup(services, { uri, key }, { onFraction });
    return { createdAt: manifest.createdAt, missingPhotoCount };
  } catch (error) {
    // An incomplete file must not pass for a backup.
    await removeFile();
    throw error;
  }
}

/** @param {CreatedBackup} backup */
export function recordBackup({ database }, backup) {
  return database.write((connection) =>
    updateSettings(connection, { lastBackupAt: backup.createdAt }),
  );
}

/**
 * Writes a backup into a directory that the user picks, reads it back, and records it.
 * @returns {Promise<CreatedBackup | null>} null when the user cancels the picker.
 */
export async function saveBackup(services, options) {
  const { documents, clock } = services;
  const fileName = createFileName(clock);
  const uri = await documents.createFileInPickedDirectory(fileName, BACKUP_MIME_TYPE);
  if (!uri) return null;
  const result = await writeVerifiedBackup(services, uri, options, () => documents.removeFile(uri));
  await recordBackup(services, result);
  return { fileName, ...result };
}

/**
 * Opens the share sheet with a backup. The sheet reports a cancel as success, so the caller
 * calls recordBackup only after the user confirms that the file was saved.
 * @returns {Promise<CreatedBackup>}
 */
export async function shareBackup(services, { title, ...options }) {
  const { files, shareSheet, clock } = services;
  const fileName = createFileName(clock);
  const uri = await files.createFile('exports', fileName);
  const removeFile = () => files.remove('exports', fileName);
  const result = await writeVerifiedBackup(services, uri, options, removeFile);
  await shareSheet.shareFile(uri, { mimeType: BACKUP_MIME_TYPE, title });
  return { fileName, ...result };
}
