import { getFileName } from './files';

export function createFakeShareSheet(files) {
  /** @type {{uri: string, name: string, mimeType: string, title: string, bytes: Uint8Array, text: string}[]} */
  const sharedFiles = [];
  return {
    async shareFile(uri, { mimeType, title }) {
      const bytes = files.readUri(uri);
      // ignoreBOM keeps a byte order mark in the decoded text.
      const text = new TextDecoder('utf-8', { ignoreBOM: true }).decode(bytes);
      sharedFiles.push({ uri, name: getFileName(uri), mimeType, title, bytes, text });
    },

    sharedFiles,
  };
}
