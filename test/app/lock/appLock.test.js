import { screen } from '@testing-library/react-native';

import { updateSettings } from '../../../db/settings';
import { enterText, pressButton, pressControl, setSwitch } from '../../support/controls';
import { createDiary } from '../../support/diary';
import { readSavedValues } from '../../support/entries';
import { renderApp, restartApp, setAppState } from '../../support/renderApp';
import { pressDialogButton } from '../../support/systemUi';

const queryLockScreen = () => screen.queryByText('Okapi is locked');
const queryDiary = () => screen.queryByRole('tab', { name: 'Diary' });
const getLockSwitch = () => screen.getByRole('switch', { name: 'App lock' });

async function launchApp({ isAppLockEnabled = true, result = 'success', hasPasscode = true } = {}) {
  const services = await createDiary({ dailyItems: ['weight_kg'] });
  await services.database.write((connection) => updateSettings(connection, { isAppLockEnabled }));
  services.authenticator.setResult(result);
  services.authenticator.setAvailable(hasPasscode);
  await renderApp({ services });
  return services;
}

/** Backgrounds the app for minuteCount. A prompt on the return is cancelled. */
async function leaveApp(services, minuteCount) {
  services.authenticator.setResult('cancelled');
  await setAppState(services, 'background');
  services.clock.advanceMinutes(minuteCount);
  await setAppState(services, 'active');
}

async function setLockSwitch(value) {
  await pressControl('tab', 'Settings');
  await setSwitch('App lock', value);
}

test('the lock is off by default', async () => {
  const services = await createDiary();
  await renderApp({ services });

  await leaveApp(services, 60);

  expect(queryDiary()).toBeOnTheScreen();
  expect(services.authenticator.prompts).toEqual([]);
});

test('turning the lock on hides the app switcher content and locks the next launch', async () => {
  const services = await launchApp({ isAppLockEnabled: false });

  await setLockSwitch(true);
  expect(queryLockScreen()).toBeNull();
  expect(services.screenPrivacy.isEnabled).toBe(true);

  services.authenticator.setResult('cancelled');
  await restartApp(services);
  expect(queryLockScreen()).toBeOnTheScreen();
});

test('a phone without a passcode cannot turn the lock on', async () => {
  await launchApp({ isAppLockEnabled: false, hasPasscode: false });

  await setLockSwitch(true);

  expect(screen.getByText('Set a phone passcode first')).toBeOnTheScreen();
});

test('turning the lock off needs authentication', async () => {
  const services = await launchApp();
  services.authenticator.setResult('cancelled');

  await setLockSwitch(false);

  expect(getLockSwitch()).toBeChecked();
});

test('turning the lock off shows the app switcher content again', async () => {
  const services = await launchApp();

  await setLockSwitch(false);

  expect(services.screenPrivacy.isEnabled).toBe(false);
});

test.each([
  ['a failed authentication', 'failed'],
  ['an authenticator error', new Error('LocalAuthentication is unavailable')],
])('%s keeps the diary unmounted and says so', async (_, result) => {
  jest.spyOn(console, 'warn').mockImplementation();
  await launchApp({ result });

  expect(screen.getByRole('alert')).toHaveTextContent('That did not work. Please try again.');
  expect(screen.queryByRole('tab', { name: 'Diary', includeHiddenElements: true })).toBeNull();
});

test('a cancelled prompt is not repeated on a return to the app', async () => {
  const services = await launchApp({ result: 'cancelled' });

  await leaveApp(services, 0);

  expect(services.authenticator.prompts).toHaveLength(1);
});

test("removing the phone's passcode does not lock the user out", async () => {
  await launchApp({ result: 'failed', hasPasscode: false });

  await pressControl('tab', 'Settings');

  expect(await screen.findByText('Paused while your phone has no passcode')).toBeOnTheScreen();
});

test('the diary is covered while the app is in the background', async () => {
  const services = await launchApp();

  await setAppState(services, 'background');

  expect(queryDiary()).toBeNull();
});

test.each([
  { minuteCount: 0.5, isSystemUiOpen: false, isLocked: false },
  { minuteCount: 1, isSystemUiOpen: false, isLocked: true },
  { minuteCount: -5, isSystemUiOpen: false, isLocked: true },
  { minuteCount: 9, isSystemUiOpen: true, isLocked: false },
  { minuteCount: 10, isSystemUiOpen: true, isLocked: true },
])(
  '$minuteCount minutes away with isSystemUiOpen $isSystemUiOpen gives isLocked $isLocked',
  async ({ minuteCount, isSystemUiOpen, isLocked }) => {
    const services = await launchApp();
    services.lifecycle.setSystemUiOpen(isSystemUiOpen);

    await leaveApp(services, minuteCount);

    expect(queryLockScreen() !== null).toBe(isLocked);
    expect(queryDiary() === null).toBe(isLocked);
  },
);

test('the inactive state does not lock', async () => {
  const services = await launchApp();

  await setAppState(services, 'inactive');
  services.clock.advanceMinutes(5);
  await setAppState(services, 'active');

  expect(services.authenticator.prompts).toHaveLength(1);
});

test('the open screen and its typed text survive a lock', async () => {
  const services = await launchApp();
  await pressButton('New entry');
  await enterText('Weight', '71,');

  await leaveApp(services, 5);
  services.authenticator.setResult('success');
  await pressButton('Unlock');

  expect(await screen.findByDisplayValue('71,')).toBeOnTheScreen();
});

test('a dialog that was left open cannot delete anything while the app is locked', async () => {
  const services = await launchApp();
  await pressButton('New entry');
  await enterText('Weight', '71');
  await pressButton('Save');
  await pressButton('New entry');
  await pressButton('Delete entry');

  await leaveApp(services, 5);
  await pressDialogButton('Delete');

  expect(await readSavedValues(services)).toEqual({ '2027-01-14': { weight_kg: 71 } });
});
