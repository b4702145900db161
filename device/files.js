import { File } from 'expo-file-system';
import { Image } from 'expo-image';

import {
  getDirectory,
  prepareDirectory,
  prepareTemporaryFile,
  removeIfPresent,
} from './directories';
import { openReader, openWriter } from './fileStreams';

// The cache also holds system files that cannot be deleted, so the directories are listed. The
// capitalized ones belong to the Expo modules of the same name.
const CACHE_DIRECTORY_NAMES = [
  'exports',
  'videos',
  'temporary',
  'DocumentPicker',
  'ImageManipulator',
  'ImagePicker',
  'Print',
];

const getFile = (directoryName, name) => new File(getDirectory(directoryName), name);
const removeDirectory = (directoryName) => removeIfPresent(getDirectory(directoryName));

async function createFile(directoryName, name) {
  const file = new File(await prepareDirectory(directoryName), name);
  file.create({ overwrite: true });
  return file.uri;
}

async function writeText(directoryName, name, text) {
  const uri = await createFile(directoryName, name);
  await new File(uri).write(text);
  return uri;
}

async function importFile(sourceUri, directoryName, name) {
  const destination = new File(await prepareDirectory(directoryName), name);
  await new File(sourceUri).move(destination, { overwrite: true });
  return destination.uri;
}

export const files = {
  getUri: (directoryName, name) => getFile(directoryName, name).uri,
  createFile,
  writeText,
  importFile,
  openReader,
  openWriter,
  readBytes: (directoryName, name) => getFile(directoryName, name).bytes(),
  exists: async (directoryName, name) => getFile(directoryName, name).exists,
  remove: async (directoryName, name) => removeIfPresent(getFile(directoryName, name)),
  clear: async (directoryName) => removeDirectory(directoryName),

  async list(directoryName) {
    const directory = getDirectory(directoryName);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },

  async clearCache() {
    CACHE_DIRECTORY_NAMES.forEach(removeDirectory);
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },

  // Android streams into the destination, and leaves a partial file after a failure.
  async download(url, directoryName, name) {
    const partialFile = await prepareTemporaryFile();
    try {
      await File.downloadFileAsync(url, partialFile);
      return await importFile(partialFile.uri, directoryName, name);
    } finally {
      removeIfPresent(partialFile);
    }
  },
};
