import { Buffer } from 'node:buffer';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { deleteAllData } from '../../../actions/cleanup/deleteAllData';
import { finishCleanup } from '../../../actions/cleanup/finishCleanup';
import { getProfile } from '../../../db/profile';
import { getSettings } from '../../../db/settings';
import {
  createBackupBytes,
  createFilledDiary,
  readTables,
  restoreBytes,
} from '../../support/backups';
import { createTestDiary } from '../../support/createTestDiary';
import { storeFinding } from '../../support/findings';
import { closeAllDatabases } from '../../support/sqlite';

const MARKER = 'marker7f3a';

describe('on a database file', () => {
  let databaseDirectory;

  beforeEach(() => {
    databaseDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'okapi-marker-'));
  });

  afterEach(() => {
    closeAllDatabases();
    fs.rmSync(databaseDirectory, { recursive: true });
  });

  function listFilesWithMarker({ files }) {
    const databaseFiles = fs
      .readdirSync(databaseDirectory, { withFileTypes: true })
      .filter((item) => item.isFile())
      .map(({ name }) => [name, fs.readFileSync(path.join(databaseDirectory, name))]);
    return [...databaseFiles, ...files.contents]
      .filter(([, bytes]) => Buffer.from(bytes).includes(MARKER))
      .map(([name]) => name);
  }

  async function createMarkedDiary() {
    const photos = [Buffer.from(MARKER)];
    const services = await createFilledDiary({ note: MARKER, photos, databaseDirectory });
    // The marker reaches the main file through the checkpoint, and the WAL through the update.
    await services.database.read((connection) =>
      connection.execAsync(
        "PRAGMA wal_checkpoint(TRUNCATE); UPDATE entries SET note = note || '!'",
      ),
    );
    await services.files.writeText('exports', 'entries.csv', MARKER);
    await services.files.writeText('videos', 'tutorial.mp4', MARKER);
    services.files.writeTemporaryFile('pdf', Buffer.from(MARKER));
    return services;
  }

  test('after deleteAllData a marker from a note is in no file', async () => {
    const services = await createMarkedDiary();
    expect(listFilesWithMarker(services)).toEqual([
      'okapi.db',
      'okapi.db-wal',
      'file:///documents/photos/p0.jpg',
      'file:///cache/exports/entries.csv',
      'file:///cache/videos/tutorial.mp4',
      'file:///cache/temporary-1.pdf',
    ]);

    await deleteAllData(services);

    expect(listFilesWithMarker(services)).toEqual([]);
  });

  test('after a restore a marker from the replaced diary is in no file', async () => {
    const services = await createMarkedDiary();

    await restoreBytes(services, await createBackupBytes(await createFilledDiary()));

    expect(listFilesWithMarker(services)).toEqual([]);
  });
});

test('deleteAllData leaves the tables and settings of a fresh install', async () => {
  const freshInstall = await createTestDiary();
  const services = await createFilledDiary();

  await deleteAllData(services);

  const listFilledTables = async (diary) =>
    Object.keys(await readTables(diary)).filter((name) => name !== 'settings');
  expect(await listFilledTables(services)).toEqual(await listFilledTables(freshInstall));
  expect(await services.database.read(getSettings)).toEqual(
    await freshInstall.database.read(getSettings),
  );
});

test('deleteAllData replaces the profile ID', async () => {
  const services = await createFilledDiary();
  const previousProfile = await services.database.read(getProfile);

  await deleteAllData(services);

  expect((await services.database.read(getProfile)).id).not.toBe(previousProfile.id);
});

test('a retried cleanup keeps the photos of the new diary', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const services = await createFilledDiary();
  jest.spyOn(services.files, 'remove').mockRejectedValueOnce(new Error('EBUSY'));
  expect(await deleteAllData(services)).toBe(false);
  await services.files.writeBytes('photos', 'new.jpg', [9]);
  await storeFinding(services, { attachments: [{ id: 'a', fileName: 'new.jpg' }] });

  await finishCleanup(services);

  expect(await services.files.list('photos')).toEqual(['new.jpg']);
});

test('finishCleanup keeps the cache on an ordinary launch', async () => {
  const services = await createFilledDiary();
  const pendingPhotoUri = services.files.writeTemporaryFile('jpg', [1]);

  await finishCleanup(services);

  expect(services.files.contents.has(pendingPhotoUri)).toBe(true);
});

test('finishCleanup removes the exports on an ordinary launch', async () => {
  const services = await createFilledDiary();
  await services.files.writeText('exports', 'entries.csv', 'date');

  await finishCleanup(services);

  expect(await services.files.list('exports')).toEqual([]);
});
