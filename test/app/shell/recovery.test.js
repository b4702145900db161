import { screen } from '@testing-library/react-native';

import { getEntry } from '../../../db/entries';
import { pressButton, pressControl } from '../../support/controls';
import { createDiary } from '../../support/diary';
import { storeEntry } from '../../support/entries';
import { renderApp } from '../../support/renderApp';

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(console, 'error').mockImplementation();
});

async function renderUnreadableDiary() {
  const services = await createDiary();
  services.databaseFaults.shouldFailReads = true;
  return renderApp({ services });
}

async function renderNewerDiary() {
  const services = await createDiary();
  await storeEntry(services, '2027-01-13', { pain: 3 }, 'kept');
  await services.database.write((connection) => connection.execAsync('PRAGMA user_version = 999'));
  return renderApp({ services });
}

test('a database that fails to open shows a clear screen', async () => {
  await renderUnreadableDiary();

  expect(await screen.findByText('Your diary could not be opened')).toBeOnTheScreen();
});

test('Try again opens the diary once the database is readable', async () => {
  const { services } = await renderUnreadableDiary();
  services.databaseFaults.shouldFailReads = false;

  await pressButton('Try again');

  expect(await screen.findByRole('tab', { name: 'Diary' })).toBeOnTheScreen();
});

test('a database from a newer app asks for an update', async () => {
  await renderNewerDiary();

  expect(await screen.findByText('Please update Okapi')).toBeOnTheScreen();
});

test('a database from a newer app keeps its entries', async () => {
  const { services } = await renderNewerDiary();

  const entry = await services.database.read((connection) => getEntry(connection, '2027-01-13'));

  expect(entry.note).toBe('kept');
});

test('a render error shows the recovery screen, which leads back to the diary', async () => {
  // Settings reads appInfo.version while it renders.
  await renderApp({ services: { ...(await createDiary()), appInfo: null } });

  await pressControl('tab', 'Settings');
  await pressButton('Back to my diary');

  expect(await screen.findByRole('tab', { name: 'Diary', selected: true })).toBeOnTheScreen();
});
