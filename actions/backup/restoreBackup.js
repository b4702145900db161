import { STAGING_DATABASE_NAME } from '../../constants/backup';
import { createDatabase } from '../../db/createDatabase';
import { getSettings, updateSettings } from '../../db/settings';
import { readAllRows } from '../../db/tableRows';
import { discardStagedFiles, finishCleanup } from '../cleanup/finishCleanup';
import { replaceDiary } from '../cleanup/replaceDiary';
import { stageBackup } from './stageBackup';

// Android can recreate the activity during a restore, which runs the launch's photo sweep.
async function assertPhotosExist({ files }, photoNames) {
  const storedNames = new Set(await files.list('photos'));
  const missingName = photoNames.find((name) => !storedNames.has(name));
  if (missingName) throw new Error(`staged photo ${missingName} was removed before the commit`);
}

async function copyStagingToDiary(services, { staging, manifest, photoNames }, onProgress) {
  // The lock depends on this phone's passcode, so its setting is not taken from another phone.
  const { isAppLockEnabled } = await services.database.read(getSettings);

  await replaceDiary(services, manifest.participantId, async (connection, insertPage) => {
    await staging.read((stagingConnection) =>
      readAllRows(stagingConnection, async (page, fraction) => {
        await insertPage(page);
        onProgress?.({ step: 'replace', fraction });
      }),
    );
    await updateSettings(connection, { isAppLockEnabled, lastBackupAt: manifest.createdAt });
    await assertPhotosExist(services, photoNames);
  });
}

async function restoreThroughStaging(services, backup, onProgress) {
  await services.deleteDatabase(STAGING_DATABASE_NAME);
  const connection = await services.openConnection(STAGING_DATABASE_NAME);
  try {
    const staging = await createDatabase(connection);
    const photoNames = await stageBackup(services, staging, backup, onProgress);
    await copyStagingToDiary(
      services,
      { staging, manifest: backup.manifest, photoNames },
      onProgress,
    );
  } finally {
    await connection.closeAsync();
  }
}

/**
 * Replaces the diary with backup in one transaction, and leaves research uploads paused.
 * If it rejects, the diary is unchanged.
 * @param {import('./inspectBackup').InspectedBackup} backup
 * @param {import('./deriveBackupKey').ProgressListener} [onProgress]
 */
export async function restoreBackup(services, backup, onProgress) {
  try {
    await restoreThroughStaging(services, backup, onProgress);
  } catch (error) {
    await discardStagedFiles(services);
    throw error;
  }
  await finishCleanup(services);
}
