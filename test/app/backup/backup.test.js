import { act, screen } from '@testing-library/react-native';

import { getSettings } from '../../../db/settings';
import { createFilledDiary, inspectBytes } from '../../support/backups';
import { enterText, pressButton, setSwitch } from '../../support/controls';
import { flushPromises, renderApp, restartApp } from '../../support/renderApp';
import { openSettingsRow } from '../../support/settingsScreens';
import { pressDialogButton } from '../../support/systemUi';

let services;

beforeEach(async () => {
  services = await createFilledDiary();
});

const getLastBackupAt = async () => (await services.database.read(getSettings)).lastBackupAt;

async function fillPasswords(password = 'long enough', repetition = password) {
  await openSettingsRow(services, /^Backup/);
  await enterText('Password', password);
  await enterText('Repeat the password', repetition);
}

test('a saved backup opens with its password, and Settings shows its date', async () => {
  await fillPasswords();

  await pressButton('Save backup to a folder');
  await screen.findByRole('heading', { name: 'Backup saved' });
  await pressButton('Done');

  expect(await screen.findByRole('button', { name: /^Backup/ })).toHaveTextContent(/14 Jan 2027/);
  const [{ bytes }] = services.documents.listSavedFiles();
  expect((await inspectBytes(services, bytes, 'long enough')).header.scrypt).not.toBeNull();
});

test.each([
  ['short', 'short', 'Use at least 8 characters.'],
  ['long enough', 'long enouhg', 'The two passwords are not the same.'],
])('the passwords %j and %j are refused', async (password, repetition, message) => {
  await fillPasswords(password, repetition);

  await pressButton('Save backup to a folder');

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(services.documents.listSavedFiles()).toEqual([]);
});

test('turning the password off warns, and saves a file that needs none', async () => {
  await openSettingsRow(services, /^Backup/);

  await setSwitch('Protect with a password', false);
  expect(screen.getByText(/^Anyone who gets this file/)).toBeOnTheScreen();
  await pressButton('Save backup to a folder');

  await screen.findByRole('heading', { name: 'Backup saved' });
  const [{ bytes }] = services.documents.listSavedFiles();
  expect((await inspectBytes(services, bytes)).header.scrypt).toBeNull();
});

test.each([
  ['Yes, it is saved', '2027-01-14T10:00:00+01:00'],
  ['No', null],
])('answering %j after sharing sets the last backup to %j', async (answer, expectedTime) => {
  await fillPasswords();

  await pressButton('Send with another app');
  await pressDialogButton(answer);

  await flushPromises();
  expect(await getLastBackupAt()).toBe(expectedTime);
});

test('a shared backup is removed at the next launch', async () => {
  await fillPasswords();
  await pressButton('Send with another app');
  await pressDialogButton('Yes, it is saved');
  expect(await services.files.list('exports')).toHaveLength(1);

  await restartApp(services);

  expect(await services.files.list('exports')).toEqual([]);
});

test('the result names the photos that were missing', async () => {
  await services.files.remove('photos', 'p0.jpg');
  await fillPasswords();

  await pressButton('Save backup to a folder');

  expect(await screen.findByText(/^1 photo was no longer on this phone/)).toBeOnTheScreen();
});

test('a full disk shows an error and keeps the password', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  await fillPasswords();
  services.files.failWrites(3);

  await pressButton('Save backup to a folder');

  expect(await screen.findByText('The backup could not be saved')).toBeOnTheScreen();
  await pressDialogButton('OK');
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('long enough');
});

test('a backup shows progress, and cancelling it leaves no file', async () => {
  let finishDerivation;
  jest.spyOn(services.cipher, 'deriveKey').mockImplementation((_, salt, cost, onProgress) => {
    onProgress(0.4);
    return new Promise((resolve) => (finishDerivation = () => resolve(salt)));
  });
  await fillPasswords();
  await pressButton('Save backup to a folder');
  const progressBar = await screen.findByRole('progressbar', { name: 'Processing the password' });
  expect(progressBar).toHaveAccessibilityValue({ now: 40 });

  await pressButton('Cancel');
  await act(async () => finishDerivation());

  await screen.findByRole('button', { name: 'Save backup to a folder' });
  expect(services.documents.listSavedFiles()).toEqual([]);
});

describe('with 30 days of changes that have no backup', () => {
  beforeEach(async () => {
    services.clock.setNow('2027-02-13T10:00:00+01:00');
    await renderApp({ services });
  });

  test('Home leads to the backup screen', async () => {
    await pressButton('Back up');

    expect(await screen.findByText('Your whole diary in one file')).toBeOnTheScreen();
  });

  test('the prompt can be dismissed', async () => {
    await screen.findByText('Time for a backup?');

    await pressButton('Not now');

    await flushPromises();
    expect(screen.queryByText('Time for a backup?')).toBeNull();
  });
});
