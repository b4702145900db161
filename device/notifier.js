import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { showSystemUi } from './lifecycle';
import { planTriggers } from './planTriggers';
import { toPermission } from './toPermission';

const CHANNEL_ID = 'reminders';

// A request's identifier is `${reminderId}/${triggerKey}`.
const getReminderId = (identifier) => identifier.split('/')[0];

async function listIdentifiers() {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.map((request) => request.identifier);
}

async function cancelRequests(reminderId, keptIdentifiers = []) {
  const obsoleteIdentifiers = (await listIdentifiers()).filter(
    (identifier) =>
      getReminderId(identifier) === reminderId && !keptIdentifiers.includes(identifier),
  );
  await Promise.all(obsoleteIdentifiers.map(Notifications.cancelScheduledNotificationAsync));
}

/** Android shows its permission prompt only once a channel exists. */
async function prepareChannel(name) {
  if (Platform.OS !== 'android') return;
  const importance = Notifications.AndroidImportance.HIGH;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, { name, importance });
}

function subscribeToTaps(listener) {
  let lastTapKey = null;

  // The launching tap can arrive both as the last response and as an event.
  function handleResponse({ notification }) {
    const tapKey = `${notification.request.identifier}@${notification.date}`;
    Notifications.clearLastNotificationResponse();
    if (tapKey !== lastTapKey) listener();
    lastTapKey = tapKey;
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const earlierResponse = Notifications.getLastNotificationResponse();
  if (earlierResponse) handleResponse(earlierResponse);
  return () => subscription.remove();
}

/** @returns {import('../context/serviceTypes').Notifier} */
export function createNotifier(clock) {
  // Android allows a second prompt after a refusal, and so still reports canAskAgain.
  let wasPrompted = false;

  // Without a handler, a notification is dropped while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner without a sound.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  async function getPermission() {
    const permission = toPermission(await Notifications.getPermissionsAsync());
    return wasPrompted && permission === 'undetermined' ? 'denied' : permission;
  }

  return {
    permission: getPermission,

    async requestPermission(channelName) {
      await prepareChannel(channelName);
      const options = { ios: { allowAlert: true, allowSound: true } };
      await showSystemUi(() => Notifications.requestPermissionsAsync(options));
      wasPrompted = true;
      return getPermission();
    },

    async schedule(id, time, weekdays, { title, body, channelName, skipDate }) {
      const environment = {
        platform: Platform.OS,
        now: clock.getNow(),
        timeZone: clock.getTimeZone(),
      };
      const requests = planTriggers({ time, weekdays, skipDate }, environment).map((plan) => ({
        identifier: `${id}/${plan.key}`,
        content: { title, body, sound: true },
        trigger: { ...plan.trigger, channelId: CHANNEL_ID },
      }));
      await prepareChannel(channelName);
      await cancelRequests(
        id,
        requests.map((request) => request.identifier),
      );
      // Listed requests are scheduled again too: a force stop clears Android's alarms, not its list.
      await Promise.all(requests.map(Notifications.scheduleNotificationAsync));
    },

    cancel: (id) => cancelRequests(id),
    listScheduledIds: async () => [...new Set((await listIdentifiers()).map(getReminderId))],
    dismissDelivered: () => Notifications.dismissAllNotificationsAsync(),
    subscribeToTaps,
  };
}
