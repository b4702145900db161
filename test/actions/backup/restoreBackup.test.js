import { Buffer } from 'node:buffer';

import { deleteAllData } from '../../../actions/cleanup/deleteAllData';
import { sweepPhotos } from '../../../actions/findings/sweepPhotos';
import { getParticipantId } from '../../../actions/research/backupIdentity';
import { loadParticipation } from '../../../actions/research/credentials';
import { getEntry } from '../../../db/entries';
import { getFindingDraft, upsertFindingDraft } from '../../../db/findingDrafts';
import { getProfile } from '../../../db/profile';
import { getResearchIdentity } from '../../../db/research/identity';
import { getSettings, updateSettings } from '../../../db/settings';
import {
  buildBackupBytes,
  countUnreferencedPhotos,
  createBackupBytes,
  createFilledDiary,
  inspectBytes,
  PROFILE_PAGE,
  readPhotos,
  readTables,
  restoreBytes,
} from '../../support/backups';
import { createTestDiary } from '../../support/createTestDiary';
import { giveConsent } from '../../support/research';

const readParticipantId = (services) =>
  services.database.read((connection) => getParticipantId(services, connection));

const readPendingWithdrawals = (services) =>
  services.database.read(async (connection) => {
    const { credentials } = await loadParticipation(services, connection);
    return credentials.pendingWithdrawalIds;
  });

async function createParticipantDiary() {
  const services = await createFilledDiary();
  await giveConsent(services);
  return services;
}

test('restoring replaces the entries and photos of the current diary', async () => {
  const source = await createFilledDiary({ note: 'From the backup', photos: [[7, 8]] });
  const target = await createFilledDiary({ note: 'On the phone', photos: [[1], [2]] });

  await restoreBytes(target, await createBackupBytes(source, 'long enough'), 'long enough');

  const entry = await target.database.read((connection) => getEntry(connection, '2027-01-13'));
  expect(entry.note).toBe('From the backup');
  expect(await readPhotos(target)).toEqual([[7, 8]]);
  expect(await countUnreferencedPhotos(target)).toBe(0);
});

test('a password matches whether its umlaut is composed or decomposed', async () => {
  const services = await createFilledDiary();
  const bytes = await createBackupBytes(services, 'Gem\u00fcsegarten');

  const { manifest } = await inspectBytes(services, bytes, 'Gemu\u0308segarten');

  expect(manifest.summary.entryCount).toBe(1);
});

test('a photo that spans several records keeps its bytes', async () => {
  const photo = Uint8Array.from({ length: 2_500_000 }, (_, index) => index % 251);
  const services = await createFilledDiary({ photos: [photo] });

  await restoreBytes(services, await createBackupBytes(services));

  const [fileName] = await services.files.list('photos');
  expect(Buffer.compare(await services.files.readBytes('photos', fileName), photo)).toBe(0);
});

test('a backup of schema version 1 replaces the diary of the current schema', async () => {
  const services = await createFilledDiary();

  await restoreBytes(services, await buildBackupBytes(services, [['rows', PROFILE_PAGE]], 1));

  expect(Object.keys(await readTables(services))).toEqual(['profile', 'settings']);
  expect((await services.database.read(getProfile)).id).toBe('profile-1');
});

test('restoring takes the settings but not the app lock from the backup', async () => {
  const source = await createFilledDiary();
  await source.database.write((connection) =>
    updateSettings(connection, { isAppLockEnabled: true, appearance: 'dark' }),
  );
  const target = await createTestDiary();

  await restoreBytes(target, await createBackupBytes(source));

  expect(await target.database.read(getSettings)).toMatchObject({
    appearance: 'dark',
    isAppLockEnabled: false,
    lastBackupAt: '2027-01-14T10:00:00+01:00',
  });
});

test('restoring drops the input of an open finding editor', async () => {
  const services = await createFilledDiary();
  await services.database.write((connection) =>
    upsertFindingDraft(connection, { attachments: [] }),
  );

  await restoreBytes(services, await createBackupBytes(services));

  expect(await services.database.read(getFindingDraft)).toBeNull();
});

test('restoring on a new phone adopts the research identity with uploads paused', async () => {
  const source = await createParticipantDiary();
  const target = await createTestDiary();

  await restoreBytes(target, await createBackupBytes(source));

  expect(await readParticipantId(target)).toBe(await readParticipantId(source));
  expect((await target.database.read(getResearchIdentity)).isPaused).toBe(true);
});

test('restoring over another research identity withdraws that identity', async () => {
  const bytes = await createBackupBytes(await createParticipantDiary());
  const target = await createParticipantDiary();
  const replacedId = await readParticipantId(target);
  expect((await inspectBytes(target, bytes)).replacesParticipant).toBe(true);

  await restoreBytes(target, bytes);

  expect(await readPendingWithdrawals(target)).toEqual([replacedId]);
});

test('restoring over the same research identity withdraws nothing', async () => {
  const services = await createParticipantDiary();
  const bytes = await createBackupBytes(services);
  expect((await inspectBytes(services, bytes)).replacesParticipant).toBe(false);

  await restoreBytes(services, bytes);

  expect(await readPendingWithdrawals(services)).toEqual([]);
});

test('an identity that was withdrawn after the backup is not active again', async () => {
  const services = await createParticipantDiary();
  const bytes = await createBackupBytes(services);
  const withdrawnId = await readParticipantId(services);
  await deleteAllData(services);

  await restoreBytes(services, bytes);

  expect(await readParticipantId(services)).toBeNull();
  expect(await readPendingWithdrawals(services)).toEqual([withdrawnId]);
});

test('a photo sweep during the restore fails it instead of losing photos', async () => {
  const bytes = await createBackupBytes(await createFilledDiary({ photos: [[7], [8]] }));
  const services = await createFilledDiary({ photos: [[1]] });
  const createFile = async (directory, name) => {
    await sweepPhotos(services);
    return services.files.createFile(directory, name);
  };

  const restore = restoreBytes({ ...services, files: { ...services.files, createFile } }, bytes);

  await expect(restore).rejects.toThrow('was removed before the commit');
  expect(await readPhotos(services)).toEqual([[1]]);
});
