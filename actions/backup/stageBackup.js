import { renameAttachmentFile } from '../../db/backup';
import { listAttachmentFileNames } from '../../db/findingChildren';
import { deleteFindingDraft } from '../../db/findingDrafts';
import { migrateDatabase } from '../../db/migrate';
import { MIGRATIONS } from '../../db/migrations';
import { replaceAllRows, SchemaMismatchError } from '../../db/tableRows';
import { BackupError } from '../../lib/backup/BackupError';
import { assertValidDiary } from './assertValidDiary';
import { readBackup } from './readBackup';

// SQLite words every rejected row in one of these ways. A full disk is not the file's fault.
const REJECTED_ROW_MESSAGE = /constraint failed|cannot store|datatype mismatch/i;

function toRefusal(error) {
  const isRejectedRow =
    error instanceof SchemaMismatchError || REJECTED_ROW_MESSAGE.test(error.message);
  return isRejectedRow
    ? new BackupError('invalidContents', error.message, { cause: error })
    : error;
}

/**
 * Fills the empty staging database from backup, migrates it and checks it. Photos are written
 * under new names, so they cannot overwrite a current photo.
 * @param {import('../../db/createDatabase').Database} staging
 * @param {import('./inspectBackup').InspectedBackup} backup
 * @returns {Promise<string[]>} The names of the photo files that it wrote.
 */
export async function stageBackup(services, staging, backup, onProgress) {
  const { files, createId } = services;
  const stagedNames = new Map();
  const writtenNames = [];

  function getStagedName(fileName) {
    if (!stagedNames.has(fileName)) stagedNames.set(fileName, `${createId()}.jpg`);
    return stagedNames.get(fileName);
  }

  async function openPhotoWriter(fileName) {
    writtenNames.push(getStagedName(fileName));
    return files.openWriter(await files.createFile('photos', getStagedName(fileName)));
  }

  const fillTables = (insertPage) =>
    readBackup(services, backup, {
      onRowPage: insertPage,
      openPhotoWriter,
      onFraction: (fraction) => onProgress?.({ step: 'read', fraction }),
    });

  await migrateDatabase(staging, MIGRATIONS.slice(0, backup.header.schemaVersion));
  await staging
    .write((connection) => replaceAllRows(connection, fillTables))
    .catch((error) => Promise.reject(toRefusal(error)));
  await migrateDatabase(staging);

  await staging.write(async (connection) => {
    await assertValidDiary(connection);

    // This draft is the input of an editor that was open, and its photos are not in the file.
    await deleteFindingDraft(connection);
    for (const fileName of await listAttachmentFileNames(connection)) {
      await renameAttachmentFile(connection, fileName, getStagedName(fileName));
    }
  });
  return writtenNames;
}
