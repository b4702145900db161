import { ISO_WEEKDAYS, MAX_REMINDER_COUNT } from '../../constants/reminders';
import { listReminders, upsertReminder } from '../../db/reminders';
import { updateSettings } from '../../db/settings';

/** Adds a reminder for every weekday. Home then no longer offers one. */
export function addReminder({ database, createId }, { time, isEnabled }) {
  return database.write(async (connection) => {
    const reminderCount = (await listReminders(connection)).length;
    if (reminderCount >= MAX_REMINDER_COUNT) {
      throw new Error(`reminderCount ${reminderCount} has reached the limit ${MAX_REMINDER_COUNT}`);
    }
    await upsertReminder(connection, { id: createId(), time, weekdays: ISO_WEEKDAYS, isEnabled });
    await updateSettings(connection, { wasReminderOffered: true });
  });
}
