import { DEFAULT_SETTINGS } from '../constants/defaultSettings';

/** @returns {Promise<typeof DEFAULT_SETTINGS>} */
export async function getSettings(connection) {
  const rows = await connection.getAllAsync('SELECT key, value FROM settings');
  const storedSettings = Object.fromEntries(rows.map((row) => [row.key, JSON.parse(row.value)]));
  return { ...DEFAULT_SETTINGS, ...storedSettings };
}

/** @param {Partial<typeof DEFAULT_SETTINGS>} changes */
export async function updateSettings(connection, changes) {
  for (const [key, value] of Object.entries(changes)) {
    await connection.runAsync('INSERT OR REPLACE INTO settings (key, value) VALUES (?, ?)', [
      key,
      JSON.stringify(value),
    ]);
  }
}
