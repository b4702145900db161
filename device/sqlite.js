import { File } from 'expo-file-system';
import { defaultDatabaseDirectory, deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { removeIfPresent } from './directories';

const JOURNAL_SUFFIXES = ['-wal', '-shm', '-journal'];

const getDatabaseFile = (name) => new File(`file://${defaultDatabaseDirectory}`, name);

export const openConnection = (name) => openDatabaseAsync(name);

/** deleteDatabaseAsync rejects for a missing database, and leaves the journal files. */
export async function deleteDatabase(name) {
  if (getDatabaseFile(name).exists) await deleteDatabaseAsync(name);
  JOURNAL_SUFFIXES.forEach((suffix) => removeIfPresent(getDatabaseFile(`${name}${suffix}`)));
}
