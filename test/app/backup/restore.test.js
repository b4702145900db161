import { screen, waitFor, within } from '@testing-library/react-native';

import { MIGRATIONS } from '../../../db/migrations';
import { getResearchIdentity } from '../../../db/research/identity';
import {
  buildBackupBytes,
  createBackupBytes,
  createFilledDiary,
  readPhotos,
} from '../../support/backups';
import { enterText, pressButton, pressControl, setSwitch } from '../../support/controls';
import { createTestDiary } from '../../support/createTestDiary';
import { createReminderDiary, deliverAt } from '../../support/reminders';
import { flushPromises, renderApp } from '../../support/renderApp';
import { giveConsent } from '../../support/research';
import { openSettingsRow } from '../../support/settingsScreens';
import { pressDialogButton } from '../../support/systemUi';

let services;
let source;

beforeEach(async () => {
  services = await createFilledDiary({ note: 'On the phone', photos: [[1]] });
  source = await createFilledDiary({ note: 'From the backup', photos: [[2], [3]] });
});

async function chooseFile(bytes) {
  services.documents.setFileToPick({ name: 'diary.okapi', bytes });
  await openSettingsRow(services, 'Restore a backup');
  await pressButton('Choose a backup file');
}

async function confirmRestore() {
  await pressButton('Restore this backup');
  await pressDialogButton('Replace diary');
  await screen.findByText('Your diary is restored');
}

test('restoring from Settings shows the restored findings', async () => {
  await chooseFile(await createBackupBytes(source, 'long enough'));
  await enterText('Backup password', 'long enough');
  await pressButton('Open backup');

  await confirmRestore();

  await pressControl('tab', 'Findings');
  expect(await screen.findByText('From the backup')).toBeOnTheScreen();
});

test('restoring from the welcome screen leads to the tabs, with all photos', async () => {
  services = await createTestDiary();
  services.documents.setFileToPick({ name: 'diary.okapi', bytes: await createBackupBytes(source) });
  await renderApp({ services });

  await pressButton('Restore a backup');
  await pressButton('Choose a backup file');
  await pressButton('Restore this backup');

  await screen.findByText('Your diary is restored');
  expect(await screen.findByRole('tab', { name: 'Diary' })).toBeOnTheScreen();
  expect(await readPhotos(services)).toEqual([[2], [3]]);
});

test('the review shows what the backup holds and what it replaces', async () => {
  await chooseFile(await createBackupBytes(source));

  expect(await screen.findByText('Photos')).toBeOnTheScreen();
  expect(screen.getByText('2')).toBeOnTheScreen();
  expect(screen.getByText(/On this phone now: 1 entry, 1 finding\./)).toBeOnTheScreen();
});

test('the offered backup returns to the review, which still restores', async () => {
  await chooseFile(await createBackupBytes(source));

  await pressButton(/^Back up this diary first/);
  await enterText('Password', 'long enough');
  await enterText('Repeat the password', 'long enough');
  await pressButton('Save backup to a folder');
  await pressButton('Done');
  await confirmRestore();

  expect(services.documents.listSavedFiles()).toHaveLength(1);
  expect(await readPhotos(services)).toEqual([[2], [3]]);
});

test('declining the confirmation keeps the diary', async () => {
  await chooseFile(await createBackupBytes(source));

  await pressButton('Restore this backup');
  await pressDialogButton('Cancel');

  await flushPromises();
  expect(await readPhotos(services)).toEqual([[1]]);
});

test('leaving the screen removes the copy of the picked file', async () => {
  await chooseFile(await createBackupBytes(source));
  await screen.findByRole('button', { name: 'Restore this backup' });

  await pressButton('Back');

  expect([...services.files.contents.keys()]).toEqual(['file:///documents/photos/p0.jpg']);
});

test('a wrong password is shown at the field, which keeps its text', async () => {
  await chooseFile(await createBackupBytes(source, 'long enough'));

  await enterText('Backup password', 'long enouhg');
  await pressButton('Open backup');

  expect(await screen.findByText(/^This password does not open the backup/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Backup password')).toHaveDisplayValue('long enouhg');
});

test.each([
  ['This is not an Okapi backup', () => new TextEncoder().encode('%PDF-1.7')],
  ['This backup is incomplete', (bytes) => bytes.slice(0, 500)],
  ['This backup is damaged', (bytes) => bytes.map((byte, index) => (index === 150 ? ~byte : byte))],
  ['This backup is from a newer Okapi', () => buildBackupBytes(source, [], MIGRATIONS.length + 1)],
  [
    'This backup is not safe to restore',
    () => buildBackupBytes(source, [['photo', { fileName: '../okapi.db', byteCount: 0 }]]),
  ],
])('a bad file gets the message %j', async (title, createBytes) => {
  await chooseFile(await createBytes(await createBackupBytes(source)));

  expect(within(await screen.findByRole('alert')).getByText(title)).toBeOnTheScreen();
});

test('the message for an oversized file states the limit', async () => {
  const bytes = await createBackupBytes(source);
  const reader = { size: 17e9, read: async () => bytes, close: async () => {} };
  jest.spyOn(services.files, 'openReader').mockResolvedValue(reader);

  await chooseFile(bytes);

  expect(await screen.findByRole('alert')).toHaveTextContent(/too large.*up to 16 GB/);
});

test('a full disk shows an error and keeps the diary', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  await chooseFile(await createBackupBytes(source));
  await pressButton('Restore this backup');
  services.files.failWrites(2);

  await pressDialogButton('Replace diary');

  expect(await screen.findByText('The backup could not be restored')).toBeOnTheScreen();
  expect(await services.files.list('photos')).toEqual(['p0.jpg']);
});

test('the confirmation announces a withdrawal, which is then sent', async () => {
  await giveConsent(services);
  await chooseFile(await createBackupBytes(source));

  await pressButton('Restore this backup');
  expect(await screen.findByTestId('dialog')).toHaveTextContent(/Restoring withdraws that number/);
  await pressDialogButton('Replace diary');

  await waitFor(() => expect(services.researchServer.listWithdrawnIds()).toHaveLength(1));
});

test.each([
  [false, true],
  [true, false],
])('with the research switch at %j, isPaused is %j', async (switchValue, isPaused) => {
  await giveConsent(source);
  await chooseFile(await createBackupBytes(source));
  if (switchValue) await setSwitch('Continue sharing for research', true);

  await confirmRestore();

  await flushPromises();
  expect(await services.database.read(getResearchIdentity)).toMatchObject({ isPaused });
});

test('a restored reminder is scheduled again', async () => {
  services.notifier.setPermission('granted');
  await chooseFile(await createBackupBytes(await createReminderDiary([{ time: '20:00' }])));

  await confirmRestore();

  await flushPromises();
  expect(deliverAt(services, '2027-01-14T20:00:00+01:00')).toHaveLength(1);
});
