/**
 * @typedef {object} DiarySummary
 * @property {number} entryCount
 * @property {number} findingCount
 * @property {number} medicineCount
 * @property {number} photoCount
 * @property {string | null} firstEntryDate
 * @property {string | null} lastEntryDate
 */

const JSON_COLUMNS = [
  ['settings', 'value'],
  ['modules', 'options'],
  ['entry_values', 'value'],
  ['entry_drafts', 'inputs'],
  ['finding_values', 'value'],
  ['reminders', 'weekdays'],
];

const CHANGE_TIME_COLUMNS = [
  ['entries', 'updated_at'],
  ['findings', 'updated_at'],
  ['doses', 'taken_at'],
];

/** @returns {Promise<DiarySummary>} */
export function getDiarySummary(connection) {
  return connection.getFirstAsync(
    `SELECT (SELECT count(*) FROM entries) AS entryCount,
       (SELECT count(*) FROM findings) AS findingCount,
       (SELECT count(*) FROM medicines) AS medicineCount,
       (SELECT count(*) FROM attachments) AS photoCount,
       (SELECT min(date) FROM entries) AS firstEntryDate,
       (SELECT max(date) FROM entries) AS lastEntryDate`,
  );
}

export function renameAttachmentFile(connection, fileName, newFileName) {
  return connection.runAsync('UPDATE attachments SET file_name = ? WHERE file_name = ?', [
    newFileName,
    fileName,
  ]);
}

/** Describes each violated invariant that the schema's constraints do not enforce. */
export async function listInvariantViolations(connection) {
  const checks = [
    "SELECT 'profile does not have exactly one row' AS violation WHERE (SELECT count(*) FROM profile) != 1",
    ...JSON_COLUMNS.map(
      ([table, column]) =>
        `SELECT '${table}.${column} holds invalid JSON'
         WHERE EXISTS (SELECT 1 FROM ${table} WHERE NOT json_valid(${column}))`,
    ),
  ];
  const rows = await connection.getAllAsync(checks.join(' UNION ALL '));
  return rows.map((row) => row.violation);
}

/** Lists each value that an entry or a finding holds for moduleId, once. */
export async function listDistinctValues(connection, moduleId) {
  const rows = await connection.getAllAsync(
    `SELECT value FROM entry_values WHERE module_id = ?1
     UNION
     SELECT value FROM finding_values WHERE module_id = ?1`,
    [moduleId],
  );
  return rows.map((row) => JSON.parse(row.value));
}

export async function listDraftInputs(connection) {
  const rows = await connection.getAllAsync('SELECT inputs FROM entry_drafts');
  return rows.map((row) => JSON.parse(row.inputs));
}

/**
 * Tells whether a record last changed after startTimestamp and no later than endDate.
 * @param {string | null} startTimestamp null for no lower bound.
 */
export async function hasChangeBetween(connection, startTimestamp, endDate) {
  for (const [table, column] of CHANGE_TIME_COLUMNS) {
    // A match is usually among the newest rows, so the descending scan ends early.
    const row = await connection.getFirstAsync(
      `SELECT 1 FROM ${table}
       WHERE unixepoch(${column}) > coalesce(unixepoch(?), 0) AND substr(${column}, 1, 10) <= ?
       ORDER BY rowid DESC LIMIT 1`,
      [startTimestamp, endDate],
    );
    if (row) return true;
  }
  return false;
}
