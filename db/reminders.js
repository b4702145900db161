/**
 * @typedef {object} Reminder
 * @property {string} id
 * @property {string} time HH:mm.
 * @property {number[]} weekdays ISO weekdays, ascending.
 * @property {boolean} isEnabled
 */

/**
 * Lists in order of creation, so that editing a time moves no card.
 * @returns {Promise<Reminder[]>}
 */
export async function listReminders(connection) {
  const rows = await connection.getAllAsync(
    'SELECT id, time, weekdays, is_enabled AS isEnabled FROM reminders ORDER BY rowid',
  );
  return rows.map((row) => ({
    ...row,
    weekdays: JSON.parse(row.weekdays),
    isEnabled: row.isEnabled === 1,
  }));
}

/** @param {Reminder} reminder */
export function upsertReminder(connection, { id, time, weekdays, isEnabled }) {
  return connection.runAsync(
    `INSERT INTO reminders (id, time, weekdays, is_enabled) VALUES (?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET
       time = excluded.time, weekdays = excluded.weekdays, is_enabled = excluded.is_enabled`,
    [id, time, JSON.stringify(weekdays), Number(isEnabled)],
  );
}

export function deleteReminder(connection, id) {
  return connection.runAsync('DELETE FROM reminders WHERE id = ?', [id]);
}

/** Returns the reminders, and whether a saved entry suppresses today's. */
export async function getReminderState(connection, today) {
  const entry = await connection.getFirstAsync('SELECT 1 FROM entries WHERE date = ?', [today]);
  return { reminders: await listReminders(connection), isTodayDone: entry !== null };
}

export async function hasEntriesButNoReminder(connection) {
  const row = await connection.getFirstAsync(
    'SELECT 1 FROM entries WHERE NOT EXISTS (SELECT 1 FROM reminders) LIMIT 1',
  );
  return row !== null;
}
