import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';

/** Photos are permanent. The system may purge every other directory. */
export function getDirectory(name) {
  return new Directory(name === 'photos' ? Paths.document : Paths.cache, name);
}

/** Returns the directory, after creating it if necessary. */
export async function prepareDirectory(name) {
  const directory = getDirectory(name);
  directory.create({ intermediates: true, idempotent: true });
  if (name === 'photos' && Platform.OS === 'ios') {
    // iCloud backs up Documents. excludeFromBackupKey prepends the scheme itself.
    await ReactNativeBlobUtil.ios.excludeFromBackupKey(directory.uri.replace('file://', ''));
  }
  return directory;
}

/** Returns an unused file location in the cache. */
export async function prepareTemporaryFile() {
  return new File(await prepareDirectory('temporary'), randomUUID());
}

/** @param {File | Directory} entry */
export function removeIfPresent(entry) {
  if (entry.exists) entry.delete();
}
