import { upsertReminder } from '../../db/reminders';
import { createDiary } from './diary';

export const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];

/** Returns an onboarded diary with reminders, by default enabled at 20:00 on every day. */
export async function createReminderDiary(reminders, overrides) {
  const services = await createDiary({
    conditionCode: 'myasthenia_gravis',
    dailyItems: ['pain'],
    ...overrides,
  });
  services.notifier.setPermission?.('granted');
  await services.database.write(async (connection) => {
    for (const [index, reminder] of reminders.entries()) {
      const defaults = { id: `r${index}`, time: '20:00', weekdays: EVERY_DAY, isEnabled: true };
      await upsertReminder(connection, { ...defaults, ...reminder });
    }
  });
  return services;
}

/** Moves the clock to timestamp, and returns the notifications that the fake notifier delivers. */
export function deliverAt({ clock, notifier }, timestamp) {
  clock.setNow(timestamp);
  return notifier.deliverDue();
}
