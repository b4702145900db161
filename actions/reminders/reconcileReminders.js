import { getReminderState } from '../../db/reminders';
import { getToday } from '../../lib/timestamps';

/** Makes the phone's scheduled notifications match the database. Calls must not overlap. */
export async function reconcileReminders({ database, notifier, clock }, t) {
  const today = getToday(clock);
  const { reminders, isTodayDone } = await database.read((connection) =>
    getReminderState(connection, today),
  );
  const isPermitted = (await notifier.permission()) === 'granted';
  const activeReminders = reminders.filter((reminder) => isPermitted && reminder.isEnabled);

  // Cancelling comes first, so that the request count never passes the iOS limit.
  for (const id of await notifier.listScheduledIds()) {
    if (!activeReminders.some((reminder) => reminder.id === id)) await notifier.cancel(id);
  }
  for (const { id, time, weekdays } of activeReminders) {
    await notifier.schedule(id, time, weekdays, {
      title: t('reminders.notification.title'),
      body: t('reminders.notification.body'),
      channelName: t('reminders.title'),
      skipDate: isTodayDone ? today : null,
    });
  }
  if (isTodayDone || activeReminders.length === 0) await notifier.dismissDelivered();
}
