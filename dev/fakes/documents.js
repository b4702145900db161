import { getFileName } from './files';

const PICKED_DIRECTORY_URI = 'content://picked/';
const PICKED_COPY_URI = 'file:///cache/picked-document';

export function createFakeDocuments(files) {
  let fileToPick = null;
  let isDirectoryPickerCancelled = false;
  return {
    async pickFile() {
      if (!fileToPick) return null;
      const { name, bytes } = fileToPick;
      return { uri: files.writeUri(PICKED_COPY_URI, bytes), name, size: bytes.length };
    },
    createFileInPickedDirectory: async (name) =>
      isDirectoryPickerCancelled ? null : files.writeUri(`${PICKED_DIRECTORY_URI}${name}`, []),
    removePickedFiles: async () => void files.contents.delete(PICKED_COPY_URI),
    removeFile: async (uri) => void files.contents.delete(uri),

    /** @param {{name: string, bytes: Uint8Array} | null} file null cancels the picker. */
    setFileToPick(file) {
      fileToPick = file;
    },
    setDirectoryPickerCancelled(isCancelled) {
      isDirectoryPickerCancelled = isCancelled;
    },
    listSavedFiles: () =>
      [...files.contents]
        .filter(([uri]) => uri.startsWith(PICKED_DIRECTORY_URI))
        .map(([uri, bytes]) => ({ name: getFileName(uri), bytes })),
  };
}
