import { Directory, File, Paths } from 'expo-file-system';
import { deleteDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';

import { documents } from '../../device/documents';
import { files } from '../../device/files';
import { deleteDatabase } from '../../device/sqlite';

// jest-expo supplies expo-file-system with an in-memory file system.
jest.mock('react-native-blob-util', () => ({ ios: { excludeFromBackupKey: jest.fn() } }));
jest.mock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));
jest.mock('expo-image', () => ({ Image: { clearMemoryCache() {}, clearDiskCache() {} } }));
jest.mock('expo-sqlite', () => ({
  defaultDatabaseDirectory: '/mock/document/SQLite',
  deleteDatabaseAsync: jest.fn(),
}));

function createFile(...pathParts) {
  const file = new File(...pathParts);
  file.create({ intermediates: true });
  return file;
}

afterEach(() => {
  [...Paths.document.list(), ...Paths.cache.list()].forEach((entry) => entry.delete());
  jest.clearAllMocks();
});

test('a write replaces an existing file', async () => {
  await files.writeText('exports', 'a.csv', 'abc');
  await files.writeText('exports', 'a.csv', 'x');

  expect(await files.readBytes('exports', 'a.csv')).toEqual(Uint8Array.of(0x78));
});

test('a directory that was never written lists no names', async () => {
  expect(await files.list('photos')).toEqual([]);
});

test('removing a missing file succeeds', async () => {
  await expect(files.remove('photos', 'missing.jpg')).resolves.toBeUndefined();
});

test('an imported photo moves to the documents directory', async () => {
  const source = createFile(Paths.cache, 'ImageManipulator', 'x.jpg');

  const uri = await files.importFile(source.uri, 'photos', 'a.jpg');

  expect(uri).toBe('file:///mock/document/photos/a.jpg');
  expect(source.exists).toBe(false);
});

test('the photos directory is excluded from iCloud', async () => {
  await files.createFile('photos', 'a.jpg');

  expect(ReactNativeBlobUtil.ios.excludeFromBackupKey.mock.calls).toEqual(
    Platform.select({ ios: [['/mock/document/photos']], android: [] }),
  );
});

test("clearCache removes exports and the libraries' copies, and keeps photos", async () => {
  await files.writeText('exports', 'entries.csv', 'date');
  await files.createFile('photos', 'a.jpg');
  createFile(Paths.cache, 'Print', 'report.pdf');
  createFile(Paths.cache, 'DocumentPicker', 'backup.okapi');

  await files.clearCache();

  expect(Paths.cache.list()).toEqual([]);
  expect(await files.list('photos')).toEqual(['a.jpg']);
});

test('an interrupted download leaves no file', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockImplementationOnce(async (url, destination) => {
    destination.write('partial');
    throw new Error('connection reset');
  });

  await expect(files.download('https://okapi.invalid/a', 'videos', 'a.mp4')).rejects.toThrow(
    'reset',
  );

  expect(await files.list('videos')).toEqual([]);
  expect(await files.list('temporary')).toEqual([]);
});

test('a reader returns the chunks of a writer, and fewer bytes at the end', async () => {
  const uri = await files.createFile('exports', 'backup.okapi');
  const writer = await files.openWriter(uri);
  await writer.write(Uint8Array.of(1, 2));
  await writer.write(Uint8Array.of(3));
  await writer.close();

  const reader = await files.openReader(uri);

  expect([reader.size, await reader.read(2), await reader.read(2)]).toEqual([
    3,
    Uint8Array.of(1, 2),
    Uint8Array.of(3),
  ]);
});

test('a writer appends each chunk to a content: URI', async () => {
  const writeSpy = jest.spyOn(File.prototype, 'write').mockImplementation();
  const writer = await files.openWriter('content://documents/backup.okapi');

  await writer.write(Uint8Array.of(1, 2));

  expect(writeSpy.mock.calls).toEqual([[Uint8Array.of(1, 2), { append: true }]]);
});

test('a second file of the same name in the picked directory gets a number', async () => {
  const { parentDirectory } = createFile(Paths.document, 'picked', 'backup.okapi');
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValueOnce(parentDirectory);

  const uri = await documents.createFileInPickedDirectory('backup.okapi', 'application/x-okapi');

  expect(uri).toBe('file:///mock/document/picked/backup-2.okapi');
});

test.each(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'])(
  'the directory picker error %s gives null',
  async (code) => {
    jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValueOnce({ code });

    expect(await documents.createFileInPickedDirectory('a', 'text/plain')).toBeNull();
  },
);

test('deleteDatabase removes the journal of a database that no longer exists', async () => {
  const journal = createFile(Paths.document, 'SQLite', 'staging.db-wal');

  await deleteDatabase('staging.db');

  expect(journal.exists).toBe(false);
  expect(deleteDatabaseAsync).not.toHaveBeenCalled();
});
