import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';

import { getDirectory, removeIfPresent } from './directories';
import { showSystemUi } from './lifecycle';

const CANCEL_CODES = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

async function pickDirectory() {
  try {
    return await showSystemUi(() => Directory.pickDirectoryAsync());
  } catch (error) {
    if (CANCEL_CODES.includes(error.code)) return null;
    throw error;
  }
}

/** Android numbers a duplicate name by itself; iOS throws. */
function findUnusedName(directory, name) {
  const usedNames = new Set(directory.list().map((entry) => entry.name));
  let candidate = name;
  for (let copyNumber = 2; usedNames.has(candidate); copyNumber += 1) {
    candidate = name.replace(/(\.[^.]*)?$/, `-${copyNumber}$1`);
  }
  return candidate;
}

export const documents = {
  async pickFile() {
    const { canceled, assets } = await showSystemUi(() => getDocumentAsync());
    if (canceled) return null;
    const [{ uri, name }] = assets;
    // Some Android providers report no size, so the cached copy is measured.
    return { uri, name, size: new File(uri).size };
  },

  async createFileInPickedDirectory(name, mimeType) {
    const directory = await pickDirectory();
    return directory && directory.createFile(findUnusedName(directory, name), mimeType).uri;
  },

  removeFile: async (uri) => removeIfPresent(new File(uri)),
  removePickedFiles: async () => removeIfPresent(getDirectory('DocumentPicker')),
};
