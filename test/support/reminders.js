import { upsertEntry } from '../../db/entries';
import { upsertReminder } from '../../db/reminders';
import { getCurrentTemplate } from '../../db/templates';
import { getCurrentTimestamp } from '../../lib/timestamps';
import { createTestDiary } from './createTestDiary';
import { seedOnboarding } from './seedOnboarding';

export const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];

/** Returns an onboarded diary with reminders, by default enabled at 20:00 on every day. */
export async function createReminderDiary(reminders, overrides) {
  const services = await createTestDiary(overrides);
  await seedOnboarding(services, { conditionCode: 'myasthenia_gravis', dailyItems: ['pain'] });
  services.notifier.setPermission?.('granted');
  await services.database.write(async (connection) => {
    for (const [index, reminder] of reminders.entries()) {
      const defaults = { id: `r${index}`, time: '20:00', weekdays: EVERY_DAY, isEnabled: true };
      await upsertReminder(connection, { ...defaults, ...reminder });
    }
  });
  return services;
}

export function storePainEntry({ database, clock, createId }, date) {
  const timestamp = getCurrentTimestamp(clock);
  return database.write(async (connection) => {
    const template = await getCurrentTemplate(connection, 'daily');
    await upsertEntry(connection, {
      id: createId(),
      date,
      templateVersionId: template.id,
      note: '',
      values: { [template.modules[0].id]: 6 },
      createdAt: timestamp,
      updatedAt: timestamp,
    });
  });
}

/** Moves the clock to timestamp, and returns the notifications that the fake notifier delivers. */
export function deliverAt({ clock, notifier }, timestamp) {
  clock.setNow(timestamp);
  return notifier.deliverDue();
}
