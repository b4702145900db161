import { fireEvent, screen } from '@testing-library/react-native';

import { listReminders } from '../../../db/reminders';
import { pressButton, pressControl, setSwitch } from '../../support/controls';
import { storeEntry } from '../../support/entries';
import { createReminderDiary } from '../../support/reminders';
import { flushPromises, setAppState } from '../../support/renderApp';
import { openSettingsRow } from '../../support/settingsScreens';
import { pickDateTime, pressDialogButton } from '../../support/systemUi';

async function openReminders(services) {
  await openSettingsRow(services, /^Reminders/);
  return services;
}

const listSchedules = ({ notifier }) => [...notifier.schedules.values()];

test('a changed time replaces the schedule', async () => {
  const services = await openReminders(await createReminderDiary([{}]));

  await pressButton('20:00, change time');
  await pickDateTime('07:30');

  expect(await screen.findByText('Next: tomorrow at 07:30')).toBeOnTheScreen();
  expect(listSchedules(services)).toMatchObject([{ time: '07:30' }]);
});

test('Saturday and Sunday are scheduled as ISO weekdays 6 and 7', async () => {
  const services = await openReminders(await createReminderDiary([{ weekdays: [1, 6] }]));

  await pressControl('checkbox', 'Sunday');
  await pressControl('checkbox', 'Monday');

  expect(listSchedules(services)).toMatchObject([{ weekdays: [6, 7] }]);
  expect(screen.getByText('Next: Saturday, 16 January at 20:00')).toBeOnTheScreen();
});

test('the last weekday cannot be removed', async () => {
  await openReminders(await createReminderDiary([{ weekdays: [1] }]));

  await pressControl('checkbox', 'Monday');

  expect(screen.getByRole('checkbox', { name: 'Monday' })).toBeChecked();
  expect(screen.getByText(/^Keep at least one day/)).toBeOnTheScreen();
});

test('switching a reminder off cancels it', async () => {
  const services = await openReminders(await createReminderDiary([{}]));

  await setSwitch('Reminder at 20:00', false);

  expect(listSchedules(services)).toEqual([]);
});

test('a weekday change survives a switch change made before the screen reloads', async () => {
  const services = await openReminders(await createReminderDiary([{ weekdays: [6, 7] }]));

  fireEvent.press(screen.getByRole('checkbox', { name: 'Sunday' }));
  fireEvent(screen.getByRole('switch', { name: 'Reminder at 20:00' }), 'valueChange', false);
  await flushPromises();

  const reminders = await services.database.read(listReminders);
  expect(reminders).toMatchObject([{ weekdays: [6], isEnabled: false }]);
});

test('deleting a reminder cancels it', async () => {
  const services = await openReminders(await createReminderDiary([{}]));

  await pressButton('Delete the reminder at 20:00');
  await pressDialogButton('Delete');

  expect(await screen.findByText('No reminders yet')).toBeOnTheScreen();
  expect(listSchedules(services)).toEqual([]);
});

test('a third reminder removes the add button', async () => {
  await openReminders(await createReminderDiary([{}, { time: '08:00' }]));

  await pressButton('Add a reminder');
  await pickDateTime('13:00');

  expect(await screen.findByRole('switch', { name: 'Reminder at 13:00' })).toBeChecked();
  expect(screen.queryByRole('button', { name: 'Add a reminder' })).toBeNull();
});

test("the next reminder is tomorrow's once today is done", async () => {
  const services = await createReminderDiary([{}]);
  await storeEntry(services, '2027-01-14', { pain: 6 });

  await openReminders(services);

  expect(screen.getByText('Next: tomorrow at 20:00')).toBeOnTheScreen();
});

test('a refused prompt shows the banner and leaves the new reminder disabled', async () => {
  const services = await createReminderDiary([]);
  services.notifier.setPermission('undetermined');
  services.notifier.setPromptAnswer('denied');
  await openReminders(services);

  await pressButton('Add a reminder');
  await pickDateTime('20:00');

  expect(await screen.findByRole('switch', { name: 'Reminder at 20:00' })).not.toBeChecked();
  expect(screen.getByRole('alert')).toHaveTextContent(/Notifications are off for Okapi/);
  expect(listSchedules(services)).toEqual([]);
});

describe('with the permission denied', () => {
  async function openDeniedReminders(reminder) {
    const services = await createReminderDiary([reminder]);
    services.notifier.setPermission('denied');
    return openReminders(services);
  }

  test('a reminder cannot be switched on', async () => {
    const services = await openDeniedReminders({ isEnabled: false });

    await setSwitch('Reminder at 20:00', true);

    expect(await services.database.read(listReminders)).toMatchObject([{ isEnabled: false }]);
  });

  test('the banner opens the system settings', async () => {
    const services = await openDeniedReminders({});

    await pressButton('Open phone settings');

    expect(services.systemSettings.openedPages).toEqual(['app']);
  });

  test('returning with the permission removes the banner and schedules again', async () => {
    const services = await openDeniedReminders({});

    await setAppState(services, 'background');
    services.notifier.setPermission('granted');
    await setAppState(services, 'active');

    expect(screen.queryByText('Notifications are off for Okapi')).toBeNull();
    expect(listSchedules(services)).toMatchObject([{ time: '20:00' }]);
  });
});

test('a phone with an exact alarm setting gets a link to it', async () => {
  const services = await createReminderDiary([{}]);
  services.systemSettings.hasExactAlarmSetting = true;
  await openReminders(services);

  await pressButton(/^Reminders arrive late\?/);

  expect(services.systemSettings.openedPages).toEqual(['exactAlarms']);
});

test('a failed write is shown and leaves the reminder on', async () => {
  const services = await openReminders(await createReminderDiary([{}]));
  jest.spyOn(console, 'warn').mockImplementation();
  services.databaseFaults.shouldFailWrites = true;

  await setSwitch('Reminder at 20:00', false);
  expect(screen.getByText('That could not be saved')).toBeOnTheScreen();
  await pressDialogButton('OK');

  expect(screen.getByRole('switch', { name: 'Reminder at 20:00' })).toBeChecked();
});

test("the next reminder moves to tomorrow on a return after today's time", async () => {
  const services = await openReminders(await createReminderDiary([{}]));

  await setAppState(services, 'background');
  services.clock.setNow('2027-01-14T21:00:00+01:00');
  await setAppState(services, 'active');

  expect(screen.getByText('Next: tomorrow at 20:00')).toBeOnTheScreen();
});
