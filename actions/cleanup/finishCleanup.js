import { STAGING_DATABASE_NAME } from '../../constants/backup';
import { getSettings, updateSettings } from '../../db/settings';
import { compactDatabase } from '../../db/tableRows';
import { sweepPhotos } from '../findings/sweepPhotos';

// A failed step must not stop the others, block the launch, or report a committed change as
// failed. Every step is idempotent and runs again at the next launch.
async function runSteps(steps) {
  let isComplete = true;
  for (const step of steps) {
    try {
      await step();
    } catch (error) {
      console.warn('A cleanup step failed and is retried at the next launch', error);
      isComplete = false;
    }
  }
  return isComplete;
}

/** Removes the cached copy of a backup file that was picked and then not restored. */
export function discardPickedFiles({ documents }) {
  return runSteps([() => documents.removePickedFiles()]);
}

/** Removes what a failed restore staged. */
export function discardStagedFiles(services) {
  return runSteps([
    () => services.deleteDatabase(STAGING_DATABASE_NAME),
    () => sweepPhotos(services),
  ]);
}

async function removePreviousDiary(services) {
  const { database, files } = services;
  const { isCleanupPending } = await database.read(getSettings);
  if (!isCleanupPending) return;

  const isComplete = await runSteps([
    // Not files.clear: before a retry, the new diary can have photos of its own.
    () => sweepPhotos(services),
    () => files.clear('videos'),
    () => files.clearCache(),
    () => database.read(compactDatabase),
  ]);
  if (!isComplete) throw new Error('isCleanupPending stays true, because a step failed');
  await database.write((connection) => updateSettings(connection, { isCleanupPending: false }));
}

/**
 * Removes exports, the temporary files of a restore, and what remains of a replaced diary.
 * It runs after a restore or deletion, and at each launch in case the process ended in between.
 * @returns {Promise<boolean>} False when a step failed. It never rejects.
 */
export function finishCleanup(services) {
  return runSteps([
    () => services.deleteDatabase(STAGING_DATABASE_NAME),
    () => services.documents.removePickedFiles(),
    // Exports outlive the share sheet, because the receiving app can read them late.
    () => services.files.clear('exports'),
    () => removePreviousDiary(services),
  ]);
}
