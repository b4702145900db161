import { screen } from '@testing-library/react-native';

import { deleteAllData } from '../../../actions/cleanup/deleteAllData';
import { createBackupBytes, restoreBytes } from '../../support/backups';
import { pressButton } from '../../support/controls';
import { createTestDiary } from '../../support/createTestDiary';
import { createDiary } from '../../support/diary';
import { saveTodayWithPain } from '../../support/diaryScreens';
import { storeEntry } from '../../support/entries';
import { renderApp, restartApp, setAppState } from '../../support/renderApp';
import { createResearchDiary } from '../../support/research';
import { confirmWithdrawal, openResearchScreen, setConnected } from '../../support/researchScreens';
import { pressDialogButton } from '../../support/systemUi';

async function createDiaryWithQueuedEntry() {
  const services = await createResearchDiary();
  await storeEntry(services, '2027-01-13', { pain: 3 });
  return services;
}

async function renderResearchScreen(services) {
  await renderApp({ services });
  await openResearchScreen();
}

test('documentation mode makes no request', async () => {
  const services = await createDiary();
  await renderApp({ services });

  await saveTodayWithPain(6);
  await setConnected(services, false);
  await setConnected(services, true);
  await setAppState(services, 'background');
  await setAppState(services, 'active');
  await restartApp(services);
  await openResearchScreen();

  expect(await screen.findByRole('heading', { name: 'Documentation only' })).toBeOnTheScreen();
  expect(services.researchServer.requests).toEqual([]);
});

test('the screen shows a short participant number and never the ID', async () => {
  const services = await createDiaryWithQueuedEntry();
  await renderResearchScreen(services);
  const { participantId } = services.researchServer.requests[0].body;

  expect(await screen.findByLabelText(/^Participant number: \w{4}-\w{4}$/)).toBeOnTheScreen();
  expect(screen.queryByText(participantId, { exact: false })).toBeNull();
});

test('a failed batch shows its reason, and Retry sends it', async () => {
  const services = await createDiaryWithQueuedEntry();
  services.researchServer.addFaults({ type: 'refuse', status: 400 });
  await renderResearchScreen(services);
  expect(await screen.findByText(/The server did not accept the data/)).toBeOnTheScreen();

  await pressButton('Retry');

  expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
});

test('Send now skips the delay after a failed attempt', async () => {
  const services = await createDiaryWithQueuedEntry();
  services.researchServer.addFaults({ type: 'loseRequest' });
  await renderResearchScreen(services);

  await pressButton('Send now');

  expect(await screen.findByLabelText('Sent: 1')).toBeOnTheScreen();
});

test('cancelling the withdrawal dialog keeps research mode', async () => {
  const services = await createResearchDiary();
  await renderResearchScreen(services);

  await pressButton('Withdraw');
  await pressDialogButton('Cancel');

  expect(await screen.findByLabelText('Mode: Documentation + research')).toBeOnTheScreen();
  expect(services.researchServer.requests).toEqual([]);
});

test('an offline withdrawal is shown as pending across a restart, until it is sent', async () => {
  const services = await createDiaryWithQueuedEntry();
  await renderResearchScreen(services);
  await setConnected(services, false);
  await confirmWithdrawal();
  await restartApp(services);
  await openResearchScreen();
  expect(await screen.findByText('Withdrawal pending')).toBeOnTheScreen();

  await setConnected(services, true);

  expect(screen.queryByText('Withdrawal pending')).toBeNull();
  expect(services.researchServer.listRecords()).toEqual([]);
});

test('a withdrawal by "Delete all data" is sent from onboarding', async () => {
  const services = await createResearchDiary();
  await deleteAllData(services);

  await renderApp({ services });

  expect(await screen.findByText('Welcome to Okapi')).toBeOnTheScreen();
  expect(services.researchServer.listWithdrawnIds()).toHaveLength(1);
});

test('a restored diary is paused until Resume uploads is pressed', async () => {
  const bytes = await createBackupBytes(await createDiaryWithQueuedEntry());
  const services = await createTestDiary();
  await restoreBytes(services, bytes);
  await renderResearchScreen(services);
  expect(services.researchServer.requests).toEqual([]);

  await pressButton('Resume uploads');

  expect(await screen.findByLabelText('Sent: 1')).toBeOnTheScreen();
});

test('research mode without its ID leads to the consent', async () => {
  const services = await createDiaryWithQueuedEntry();
  services.secureStorage.items.clear();
  await renderResearchScreen(services);

  await pressButton('Consent again');

  expect(await screen.findByRole('heading', { name: 'Your consent' })).toBeOnTheScreen();
});
