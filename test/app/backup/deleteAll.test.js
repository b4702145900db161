import { act, screen, waitFor } from '@testing-library/react-native';

import { getDiarySummary } from '../../../db/backup';
import { createFilledDiary } from '../../support/backups';
import { enterText, pressButton, pressControl } from '../../support/controls';
import { createReminderDiary } from '../../support/reminders';
import { renderApp, restartApp } from '../../support/renderApp';
import { giveConsent } from '../../support/research';
import { openSettingsRow } from '../../support/settingsScreens';

let services;

beforeEach(async () => {
  services = await createFilledDiary();
});

const countEntries = async () => (await services.database.read(getDiarySummary)).entryCount;

async function submitDeletion(text) {
  await enterText('Type DELETE to confirm', text);
  await pressButton('Delete everything');
}

test('typing the word deletes the diary and returns to onboarding', async () => {
  await openSettingsRow(services, 'Delete all data');

  await submitDeletion('Delete ');

  expect(await screen.findByRole('heading', { name: 'Welcome to Okapi' })).toBeOnTheScreen();
  expect(await countEntries()).toBe(0);
  expect(await services.files.list('photos')).toEqual([]);
});

test('another word deletes nothing', async () => {
  await openSettingsRow(services, 'Delete all data');

  await submitDeletion('DELET');

  expect(await screen.findByText('Type the word DELETE to go on.')).toBeOnTheScreen();
  expect(await countEntries()).toBe(1);
});

test('the word is DELETE in German too', async () => {
  services.locale.setLocale({ languageCode: 'de' });
  await renderApp({ services });
  await pressControl('tab', 'Einstellungen');
  await pressButton('Alle Daten löschen');

  await enterText('Gib zur Bestätigung DELETE ein', 'DELETE');
  await pressButton('Alles löschen');

  expect(await screen.findByText('Alle Daten wurden gelöscht')).toBeOnTheScreen();
});

test('the screen offers a backup first', async () => {
  await openSettingsRow(services, 'Delete all data');

  await pressButton(/^Back up this diary first/);

  expect(await screen.findByText('Your whole diary in one file')).toBeOnTheScreen();
});

test('a failed write says that nothing was deleted', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  await openSettingsRow(services, 'Delete all data');
  services.databaseFaults.shouldFailWrites = true;

  await submitDeletion('DELETE');

  expect(await screen.findByText('Nothing was deleted')).toBeOnTheScreen();
  expect(await countEntries()).toBe(1);
});

test('a failed cleanup is reported, and finishes at the next launch', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  await services.files.writeBytes('videos', 'tutorial.mp4', [1]);
  await openSettingsRow(services, 'Delete all data');
  jest.spyOn(services.files, 'clear').mockRejectedValue(new Error('EBUSY'));
  jest.spyOn(services.files, 'clearCache').mockRejectedValue(new Error('EBUSY'));
  await submitDeletion('DELETE');
  await screen.findByText(/^Some files could not be removed yet/);
  jest.restoreAllMocks();

  await restartApp(services);

  expect([...services.files.contents.keys()]).toEqual([]);
});

test('an offline deletion withdraws from research after a restart and a reconnection', async () => {
  await giveConsent(services);
  services.connectivity.setConnected(false);
  await openSettingsRow(services, 'Delete all data');
  expect(await screen.findByText(/^You also withdraw from research/)).toBeOnTheScreen();
  await submitDeletion('DELETE');
  await screen.findByRole('heading', { name: 'Welcome to Okapi' });
  await restartApp(services);
  expect(services.researchServer.listWithdrawnIds()).toEqual([]);

  await act(async () => services.connectivity.setConnected(true));

  await waitFor(() => expect(services.researchServer.listWithdrawnIds()).toHaveLength(1));
});

test('deleting all data cancels the reminders', async () => {
  services = await createReminderDiary([{ time: '20:00' }]);
  await openSettingsRow(services, 'Delete all data');
  expect(await services.notifier.listScheduledIds()).toEqual(['r0']);

  await submitDeletion('DELETE');

  await waitFor(async () => expect(await services.notifier.listScheduledIds()).toEqual([]));
});
