import { concatBytes } from '@noble/hashes/utils.js';

const CACHE_URI = 'file:///cache/';
const DIRECTORY_URIS = {
  photos: 'file:///documents/photos/',
  exports: `${CACHE_URI}exports/`,
  videos: `${CACHE_URI}videos/`,
};

/** @param {Map<string, Uint8Array>} [contents] The bytes of every file, by URI. */
export function createFakeFiles(contents = new Map()) {
  const remoteFiles = new Map();
  let remainingWriteCount = Infinity;
  let temporaryFileCount = 0;

  const getUri = (directory, name) => `${DIRECTORY_URIS[directory]}${name}`;
  const listUris = (prefix) => [...contents.keys()].filter((uri) => uri.startsWith(prefix));
  const removeAll = (prefix) => listUris(prefix).forEach((uri) => contents.delete(uri));

  function readUri(uri) {
    if (!contents.has(uri)) throw new Error(`ENOENT: no file at uri ${uri}`);
    return contents.get(uri);
  }

  function countWrite(uri) {
    if (remainingWriteCount <= 0) throw new Error(`ENOSPC: no space left to write uri ${uri}`);
    remainingWriteCount -= 1;
  }

  function writeUri(uri, bytes) {
    countWrite(uri);
    contents.set(uri, Uint8Array.from(bytes));
    return uri;
  }

  const writeBytes = async (directory, name, bytes) => writeUri(getUri(directory, name), bytes);

  return {
    getUri,
    writeText: (directory, name, text) =>
      writeBytes(directory, name, new TextEncoder().encode(text)),
    createFile: (directory, name) => writeBytes(directory, name, []),
    readBytes: async (directory, name) => readUri(getUri(directory, name)),
    exists: async (directory, name) => contents.has(getUri(directory, name)),
    list: async (directory) => listUris(DIRECTORY_URIS[directory]).map(getFileName),
    remove: async (directory, name) => void contents.delete(getUri(directory, name)),
    clear: async (directory) => removeAll(DIRECTORY_URIS[directory]),
    clearCache: async () => removeAll(CACHE_URI),

    async importFile(sourceUri, directory, name) {
      const uri = writeUri(getUri(directory, name), readUri(sourceUri));
      contents.delete(sourceUri);
      return uri;
    },

    async download(url, directory, name) {
      if (!remoteFiles.has(url)) throw new Error(`remoteFiles has no entry for url ${url}`);
      return writeBytes(directory, name, remoteFiles.get(url));
    },

    async openReader(uri) {
      const bytes = readUri(uri);
      let offset = 0;
      return {
        size: bytes.length,
        async read(byteCount) {
          const chunk = bytes.slice(offset, offset + byteCount);
          offset += chunk.length;
          return chunk;
        },
        async close() {},
      };
    },

    async openWriter(uri) {
      readUri(uri);
      const chunks = [];
      return {
        async write(bytes) {
          countWrite(uri);
          chunks.push(Uint8Array.from(bytes));
        },
        close: async () => void contents.set(uri, concatBytes(...chunks)),
      };
    },

    contents,
    /** The bytes that download serves, by URL. */
    remoteFiles,
    readUri,
    writeUri,
    writeBytes,
    writeTemporaryFile(extension, bytes) {
      temporaryFileCount += 1;
      return writeUri(`${CACHE_URI}temporary-${temporaryFileCount}.${extension}`, bytes);
    },
    /** Lets successCount more writes succeed, and rejects all later ones. */
    failWrites(successCount = 0) {
      remainingWriteCount = successCount;
    },
    allowWrites() {
      remainingWriteCount = Infinity;
    },
  };
}

export function getFileName(uri) {
  return uri.slice(uri.lastIndexOf('/') + 1);
}
