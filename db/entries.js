import { buildSearchText } from './searchText';

/**
 * The saved state of one date. values is keyed by module ID and omits unanswered modules.
 * @typedef {object} Entry
 * @property {string} id
 * @property {string} date
 * @property {string} templateVersionId
 * @property {string} note
 * @property {Record<string, number | boolean | string | string[]>} values
 * @property {string} createdAt
 * @property {string} updatedAt
 */

const SELECT_ENTRIES = `
  SELECT id, date, template_version_id AS templateVersionId, note,
    created_at AS createdAt, updated_at AS updatedAt,
    (SELECT json_group_object(module_id, json(value))
     FROM entry_values WHERE entry_id = entries.id) AS "values"
  FROM entries`;

function toEntry(row) {
  return { ...row, values: JSON.parse(row.values) };
}

/**
 * Lists the saved entries from startDate to endDate, both inclusive, oldest first.
 * @returns {Promise<Entry[]>}
 */
export async function listEntries(connection, { startDate, endDate }) {
  const rows = await connection.getAllAsync(
    `${SELECT_ENTRIES} WHERE date BETWEEN ? AND ? ORDER BY date`,
    [startDate, endDate],
  );
  return rows.map(toEntry);
}

/**
 * Lists the saved entries of the inclusive date range with only the answers to moduleKeys.
 * @returns {Promise<Pick<Entry, 'date' | 'values'>[]>}
 */
export async function listEntryAnswers(connection, { startDate, endDate }, moduleKeys) {
  const rows = await connection.getAllAsync(
    `SELECT date,
       (SELECT json_group_object(module_id, json(value)) FROM entry_values
        WHERE entry_id = entries.id AND module_id IN
          (SELECT id FROM modules WHERE key IN (SELECT value FROM json_each(?)))) AS "values"
     FROM entries WHERE date BETWEEN ? AND ? ORDER BY date`,
    [JSON.stringify(moduleKeys), startDate, endDate],
  );
  return rows.map(toEntry);
}

/** @returns {Promise<Entry | null>} */
export async function getEntry(connection, date) {
  const row = await connection.getFirstAsync(`${SELECT_ENTRIES} WHERE date = ?`, [date]);
  return row && toEntry(row);
}

/**
 * Stores entry and replaces its values. An existing entry of the same date keeps its id and
 * createdAt.
 * @param {Entry} entry
 */
export async function upsertEntry(connection, entry) {
  const searchText = await buildSearchText(connection, [entry.note], entry.values);
  await connection.runAsync(
    `INSERT INTO entries (id, date, template_version_id, note, search_text, created_at, updated_at)
     VALUES (?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (date) DO UPDATE SET
       template_version_id = excluded.template_version_id,
       note = excluded.note,
       search_text = excluded.search_text,
       updated_at = excluded.updated_at`,
    [
      entry.id,
      entry.date,
      entry.templateVersionId,
      entry.note,
      searchText,
      entry.createdAt,
      entry.updatedAt,
    ],
  );
  await connection.runAsync(
    'DELETE FROM entry_values WHERE entry_id = (SELECT id FROM entries WHERE date = ?)',
    [entry.date],
  );
  // One statement inserts all values. json_each would turn a nested true into 1, so each value
  // is passed as JSON text.
  const encodedValues = Object.fromEntries(
    Object.entries(entry.values).map(([moduleId, value]) => [moduleId, JSON.stringify(value)]),
  );
  await connection.runAsync(
    `INSERT INTO entry_values (entry_id, module_id, value)
     SELECT entries.id, item.key, item.value FROM entries, json_each(?) AS item
     WHERE entries.date = ?`,
    [JSON.stringify(encodedValues), entry.date],
  );
}

export async function deleteEntry(connection, date) {
  await connection.runAsync('DELETE FROM entries WHERE date = ?', [date]);
}
