import { File, FileMode } from 'expo-file-system';

import { prepareTemporaryFile, removeIfPresent } from './directories';

// For an Android content: URI, FileSystemFileHandle.kt drops its ParcelFileDescriptor, whose
// finalizer can then close the descriptor during a transfer. Those URIs get no long-lived handle.
const isContentUri = (uri) => uri.startsWith('content:');

function openHandleReader(file) {
  const handle = file.open(FileMode.ReadOnly);
  return {
    size: handle.size,
    read: async (byteCount) => handle.readBytes(byteCount),
    close: async () => handle.close(),
  };
}

export async function openReader(uri) {
  if (!isContentUri(uri)) return openHandleReader(new File(uri));

  const localCopy = await prepareTemporaryFile();
  try {
    await new File(uri).copy(localCopy);
    return openHandleReader(localCopy);
  } finally {
    // An open handle keeps the unlinked copy readable until it is closed.
    removeIfPresent(localCopy);
  }
}

/** The file at uri must exist and be empty. */
export async function openWriter(uri) {
  const file = new File(uri);
  if (isContentUri(uri)) {
    return { write: async (bytes) => file.write(bytes, { append: true }), close: async () => {} };
  }
  const handle = file.open(FileMode.Truncate);
  return { write: async (bytes) => handle.writeBytes(bytes), close: async () => handle.close() };
}
