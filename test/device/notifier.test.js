import * as Notifications from 'expo-notifications';
import fc from 'fast-check';
import { Platform } from 'react-native';

import { reconcileReminders } from '../../actions/reminders/reconcileReminders';
import { deleteEntry } from '../../db/entries';
import { createFakeClock } from '../../dev/fakes/clock';
import { createNotifier } from '../../device/notifier';
import { addDays, getIsoWeekday, listDates } from '../../lib/dates';
import { toClockTime, toTimestamp } from '../../lib/timestamps';
import { storeEntry } from '../support/entries';
import { EVERY_DAY, createReminderDiary } from '../support/reminders';

const TIME_ZONE = 'Europe/Berlin';

const mockSystem = {};

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  setNotificationChannelAsync: async (id) => mockSystem.calls.push(`channel ${id}`),
  requestPermissionsAsync: async () => mockSystem.calls.push('prompt'),
  getPermissionsAsync: async () => mockSystem.permission,
  getAllScheduledNotificationsAsync: async () => [...mockSystem.requests.values()],
  cancelScheduledNotificationAsync: async (identifier) => mockSystem.requests.delete(identifier),
  async scheduleNotificationAsync(request) {
    mockSystem.requests.set(request.identifier, request);
    mockSystem.peakCount = Math.max(mockSystem.peakCount, mockSystem.requests.size);
  },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
  getLastNotificationResponse: () => mockSystem.lastResponse,
  clearLastNotificationResponse: () => (mockSystem.lastResponse = null),
}));

function resetSystem() {
  Object.assign(mockSystem, { requests: new Map(), peakCount: 0, calls: [], lastResponse: null });
  mockSystem.permission = { status: 'granted', canAskAgain: true };
}

beforeEach(resetSystem);

const createNotifierAt = (timestamp) => createNotifier(createFakeClock(timestamp, TIME_ZONE));
const listTriggers = () => [...mockSystem.requests.values()].map((request) => request.trigger);

/** Returns the local HH:mm at which the system fires trigger on date, or null. */
function getFiringTime(trigger, date) {
  if (trigger.type === 'date') {
    const timestamp = toTimestamp(trigger.date, TIME_ZONE);
    return timestamp.startsWith(date) ? timestamp.slice(11, 16) : null;
  }
  const isMatch =
    trigger.type === 'weekly'
      ? trigger.weekday === new Date(date).getUTCDay() + 1
      : Date.UTC(trigger.year, trigger.month - 1, trigger.day) === Date.parse(date);
  return isMatch ? toClockTime(trigger.hour * 60 + trigger.minute) : null;
}

const listFiringTimes = (date) =>
  listTriggers()
    .map((trigger) => getFiringTime(trigger, date))
    .filter(Boolean);

test('Saturday and Sunday become the weekly triggers 7 and 1', async () => {
  const notifier = createNotifierAt('2027-01-14T10:00:00+01:00');

  await notifier.schedule('a', '20:05', [6, 7], { skipDate: null });

  expect(listTriggers()).toEqual([
    { type: 'weekly', weekday: 7, hour: 20, minute: 5, channelId: 'reminders' },
    { type: 'weekly', weekday: 1, hour: 20, minute: 5, channelId: 'reminders' },
  ]);
});

test('single triggers stay at 20:00 local time across a DST change', async () => {
  const notifier = createNotifierAt('2027-03-18T19:00:00+01:00');

  await notifier.schedule('a', '20:00', [4], { skipDate: '2027-03-18' });

  const expectedTriggers = Platform.select({
    ios: [
      { type: 'calendar', year: 2027, month: 3, day: 25, hour: 20, minute: 0 },
      { type: 'calendar', year: 2027, month: 4, day: 1, hour: 20, minute: 0 },
    ],
    android: [
      { type: 'date', date: Date.parse('2027-03-25T19:00:00Z') },
      { type: 'date', date: Date.parse('2027-04-01T18:00:00Z') },
    ],
  });
  expect(listTriggers().slice(0, 2)).toMatchObject(expectedTriggers);
});

test("a day that is done after its reminder's time keeps the weekly trigger", async () => {
  const notifier = createNotifierAt('2027-01-14T20:01:00+01:00');

  await notifier.schedule('a', '20:00', [4], { skipDate: '2027-01-14' });

  expect(listTriggers()).toMatchObject([{ type: 'weekly', weekday: 5 }]);
});

test('a skipped day is silent, and the next 104 days fire on exactly their weekdays', async () => {
  const dayOffsets = fc.integer({ min: 0, max: 365 });
  // Times start at 03:00, after the hour that DST skips.
  const minuteCounts = fc.integer({ min: 180, max: 1439 });
  const weekdaySets = fc.subarray(EVERY_DAY, { minLength: 1 });

  await fc.assert(
    fc.asyncProperty(dayOffsets, minuteCounts, weekdaySets, async (offset, minutes, weekdays) => {
      resetSystem();
      const [today, time] = [addDays('2027-01-01', offset), toClockTime(minutes)];
      const dates = listDates(today, addDays(today, 104));

      await createNotifierAt(`${today}T00:00:00Z`).schedule('a', time, weekdays, {
        skipDate: today,
      });

      const isDue = (date) => date !== today && weekdays.includes(getIsoWeekday(date));
      expect(dates.map(listFiringTimes)).toEqual(dates.map((date) => (isDue(date) ? [time] : [])));
    }),
    { numRuns: 40 },
  );
});

describe('three daily reminders', () => {
  async function createDoneDiary() {
    const clock = createFakeClock('2027-01-14T06:00:00+01:00', TIME_ZONE);
    const reminders = [{ time: '08:00' }, { time: '13:00' }, { time: '20:00' }];
    const services = await createReminderDiary(reminders, {
      clock,
      notifier: createNotifier(clock),
    });
    await storeEntry(services, '2027-01-14', { pain: 6 });
    await reconcileReminders(services, String);
    return services;
  }

  test('never hold more than 60 requests while one done day follows another', async () => {
    const services = await createDoneDiary();

    services.clock.advanceMinutes(24 * 60);
    await storeEntry(services, '2027-01-15', { pain: 6 });
    await reconcileReminders(services, String);

    expect(mockSystem.peakCount).toBe(60);
    expect(listFiringTimes('2027-01-15')).toEqual([]);
  });

  test("return to 21 weekly requests when today's entry is deleted", async () => {
    const services = await createDoneDiary();

    await services.database.write((connection) => deleteEntry(connection, '2027-01-14'));
    await reconcileReminders(services, String);

    expect(mockSystem.requests.size).toBe(21);
    expect(listFiringTimes('2027-01-14')).toEqual(['08:00', '13:00', '20:00']);
  });

  test('are cancelled one by one', async () => {
    const { notifier } = await createDoneDiary();

    await notifier.cancel('r1');

    expect(await notifier.listScheduledIds()).toEqual(['r0', 'r2']);
  });
});

describe('the permission', () => {
  const createTestNotifier = () => createNotifierAt('2027-01-14T10:00:00+01:00');

  test.each([
    [{ status: 'granted', canAskAgain: true }, 'granted'],
    [{ status: 'denied', canAskAgain: true }, 'undetermined'],
    [{ status: 'denied', canAskAgain: false }, 'denied'],
  ])('%j is reported as %s', async (response, expected) => {
    mockSystem.permission = response;

    expect(await createTestNotifier().permission()).toBe(expected);
  });

  test('is denied after a refusal, although Android could ask again', async () => {
    mockSystem.permission = { status: 'denied', canAskAgain: true };

    expect(await createTestNotifier().requestPermission('Reminders')).toBe('denied');
  });

  test('is requested after the Android channel exists', async () => {
    await createTestNotifier().requestPermission('Reminders');

    expect(mockSystem.calls).toEqual(
      Platform.select({ ios: ['prompt'], android: ['channel reminders', 'prompt'] }),
    );
  });
});

describe('a tap', () => {
  const createResponse = (date) => ({ notification: { date, request: { identifier: 'a/4' } } });
  const emitResponse = (response) =>
    Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](response);

  function subscribeToTaps() {
    const listener = jest.fn();
    createNotifierAt('2027-01-14T10:00:00+01:00').subscribeToTaps(listener);
    return listener;
  }

  test('that launched the app is reported on subscription', () => {
    mockSystem.lastResponse = createResponse(1000);

    expect(subscribeToTaps()).toHaveBeenCalledTimes(1);
  });

  test('that launched the app is reported once, even if it also arrives as an event', () => {
    mockSystem.lastResponse = createResponse(1000);

    const listener = subscribeToTaps();
    emitResponse(createResponse(1000));

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('is not reported to a later subscriber', () => {
    mockSystem.lastResponse = createResponse(1000);
    subscribeToTaps();

    expect(subscribeToTaps()).not.toHaveBeenCalled();
  });

  test("on next week's notification of the same request is reported", () => {
    const listener = subscribeToTaps();

    emitResponse(createResponse(1000));
    emitResponse(createResponse(2000));

    expect(listener).toHaveBeenCalledTimes(2);
  });
});
