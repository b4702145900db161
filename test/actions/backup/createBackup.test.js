import { Buffer } from 'node:buffer';

import { saveBackup, shareBackup } from '../../../actions/backup/createBackup';
import { createRecordWriter } from '../../../actions/backup/recordWriter';
import { getSettings } from '../../../db/settings';
import { createBackupBytes, createFilledDiary, inspectBytes } from '../../support/backups';

const getLastBackupAt = async ({ database }) => (await database.read(getSettings)).lastBackupAt;

test('saveBackup names the file after the time and records the backup', async () => {
  const services = await createFilledDiary();

  const backup = await saveBackup(services, { password: 'long enough' });

  expect(backup.fileName).toBe('okapi-backup-2027-01-14-100000.okapi');
  expect(await getLastBackupAt(services)).toBe('2027-01-14T10:00:00+01:00');
});

test('saveBackup records nothing when the directory picker is cancelled', async () => {
  const services = await createFilledDiary();
  services.documents.setDirectoryPickerCancelled(true);

  expect(await saveBackup(services, { password: null })).toBeNull();
  expect(await getLastBackupAt(services)).toBeNull();
});

test('saveBackup removes the incomplete file when the disk is full', async () => {
  const services = await createFilledDiary();
  services.files.failWrites(5);

  await expect(saveBackup(services, { password: null })).rejects.toThrow('ENOSPC');

  expect(services.documents.listSavedFiles()).toEqual([]);
  expect(await getLastBackupAt(services)).toBeNull();
});

test('saveBackup does not count a file that reads back differently', async () => {
  const services = await createFilledDiary();
  const openWriter = async (uri) => {
    const writer = await services.files.openWriter(uri);
    const close = async () => {
      await writer.close();
      services.files.readUri(uri)[200] ^= 1;
    };
    return { ...writer, close };
  };
  const faultyServices = { ...services, files: { ...services.files, openWriter } };

  await expect(saveBackup(faultyServices, { password: null })).rejects.toMatchObject({
    code: 'altered',
  });
  expect(await getLastBackupAt(services)).toBeNull();
});

test('shareBackup does not record the backup', async () => {
  const services = await createFilledDiary();

  await shareBackup(services, { password: null, title: 'Backup' });

  expect(services.shareSheet.sharedFiles).toHaveLength(1);
  expect(await getLastBackupAt(services)).toBeNull();
});

test('saveBackup leaves out a missing photo file and counts it', async () => {
  const services = await createFilledDiary({ photos: [[1], [2], [3]] });
  await services.files.remove('photos', 'p1.jpg');

  const backup = await saveBackup(services, { password: null });

  const { manifest } = await inspectBytes(services, services.documents.listSavedFiles()[0].bytes);
  expect(backup.missingPhotoCount).toBe(1);
  expect(manifest.summary.photoCount).toBe(2);
});

test('a backup with a password does not contain the text of a note', async () => {
  const services = await createFilledDiary({ note: 'marker7f3a' });

  const bytes = await createBackupBytes(services, 'long enough');

  expect(Buffer.from(bytes).includes('marker7f3a')).toBe(false);
});

test('the writer refuses a file that the reader would refuse as too large', async () => {
  const { cipher } = await createFilledDiary();
  const encrypt = async () => ({ length: 16_000_000_000 });
  const { writeRecord } = await createRecordWriter(
    { cipher: { ...cipher, encrypt } },
    { write: async () => {} },
    { password: null, schemaVersion: 1 },
  );

  await expect(writeRecord(4, new Uint8Array(1))).rejects.toMatchObject({ code: 'tooLarge' });
});
