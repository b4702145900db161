import { createFakeFiles, getFileName } from '../fakes/files';

// An image or video element cannot load the fake's file: URIs. It gets an object URL whose
// fragment is the file: URI, and either form is a valid key.
const toFileUri = (uri) => (uri.startsWith('blob:') ? uri.slice(uri.indexOf('#') + 1) : uri);

/** A Map of file contents that writes through to the Cache API, and so survives a reload. */
class PersistentContents extends Map {
  static async load() {
    const contents = new PersistentContents();
    contents.cache = await caches.open('okapi-files');
    for (const request of await contents.cache.keys()) {
      const uri = new URL(request.url).searchParams.get('uri');
      const bytes = await (await contents.cache.match(request)).bytes();
      Map.prototype.set.call(contents, uri, bytes);
    }
    return contents;
  }

  getCacheKey(uri) {
    return `/file?${new URLSearchParams({ uri: toFileUri(uri) })}`;
  }
  has(uri) {
    return super.has(toFileUri(uri));
  }
  get(uri) {
    return super.get(toFileUri(uri));
  }
  set(uri, bytes) {
    this.cache.put(this.getCacheKey(uri), new Response(bytes));
    return super.set(toFileUri(uri), bytes);
  }
  delete(uri) {
    this.cache.delete(this.getCacheKey(uri));
    return super.delete(toFileUri(uri));
  }
}

export async function createBrowserFiles() {
  const files = createFakeFiles(await PersistentContents.load());
  const objectUrlsByBytes = new WeakMap();

  function toLoadableUri(uri) {
    const bytes = files.contents.get(uri);
    if (!bytes) return uri;
    if (!objectUrlsByBytes.has(bytes)) {
      objectUrlsByBytes.set(bytes, URL.createObjectURL(new Blob([bytes])));
    }
    return `${objectUrlsByBytes.get(bytes)}#${uri}`;
  }

  return {
    ...files,
    getUri: (directory, name) => toLoadableUri(files.getUri(directory, name)),
    importFile: (...parameters) => files.importFile(...parameters).then(toLoadableUri),
    writeTemporaryFile: (...parameters) => toLoadableUri(files.writeTemporaryFile(...parameters)),

    async download(url, directory, name) {
      const response = await fetch(url);
      if (!response.ok) throw new Error(`url ${url} answered with status ${response.status}`);
      return toLoadableUri(await files.writeBytes(directory, name, await response.bytes()));
    },

    async openWriter(uri) {
      const writer = await files.openWriter(uri);
      if (!uri.startsWith('content:')) return writer;
      // The browser's download directory stands in for the directory that the user picked.
      return { ...writer, close: () => writer.close().then(() => downloadFile(files, uri)) };
    },
  };
}

export function downloadFile(files, uri, mimeType) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([files.readUri(uri)], { type: mimeType }));
  link.download = getFileName(uri);
  link.click();
}

/** Opens the browser's file chooser. Resolves with no files after a cancel. */
export function chooseFiles(inputProperties) {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), inputProperties, { type: 'file' });
    input.onchange = () => resolve([...input.files]);
    input.oncancel = () => resolve([]);
    input.click();
  });
}
