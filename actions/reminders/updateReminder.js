import { listReminders, upsertReminder } from '../../db/reminders';

/**
 * Applies getChanges(reminder) to the stored row. The screen's copy can be one edit behind.
 * @param {(reminder: import('../../db/reminders').Reminder) => object} getChanges
 */
export function updateReminder({ database }, id, getChanges) {
  return database.write(async (connection) => {
    const reminder = (await listReminders(connection)).find((candidate) => candidate.id === id);
    if (!reminder) throw new Error(`No reminder has the id ${id}`);
    await upsertReminder(connection, { ...reminder, ...getChanges(reminder) });
  });
}
