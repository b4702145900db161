/**
 * The unsaved state of one date's editor. inputs is keyed by module ID, and holds typed numbers as
 * in a locale with a decimal point: see convertDraftInputs.
 * @typedef {object} Draft
 * @property {string} date
 * @property {string} templateVersionId
 * @property {Record<string, import('../lib/values/fieldInput').FieldInput>} inputs
 * @property {string} note
 * @property {string} updatedAt
 */

const SELECT_DRAFTS = `
  SELECT date, template_version_id AS templateVersionId, inputs, note, updated_at AS updatedAt
  FROM entry_drafts`;

function toDraft(row) {
  return { ...row, inputs: JSON.parse(row.inputs) };
}

/**
 * Lists the drafts from startDate to endDate, both inclusive, oldest first. A draft's date can
 * also have a saved entry.
 * @returns {Promise<Draft[]>}
 */
export async function listDrafts(connection, { startDate, endDate }) {
  const rows = await connection.getAllAsync(
    `${SELECT_DRAFTS} WHERE date BETWEEN ? AND ? ORDER BY date`,
    [startDate, endDate],
  );
  return rows.map(toDraft);
}

/** @returns {Promise<Draft | null>} */
export async function getDraft(connection, date) {
  const row = await connection.getFirstAsync(`${SELECT_DRAFTS} WHERE date = ?`, [date]);
  return row && toDraft(row);
}

/** @param {Draft} draft */
export async function upsertDraft(connection, draft) {
  await connection.runAsync(
    `INSERT OR REPLACE INTO entry_drafts (date, template_version_id, inputs, note, updated_at)
     VALUES (?, ?, ?, ?, ?)`,
    [
      draft.date,
      draft.templateVersionId,
      JSON.stringify(draft.inputs),
      draft.note,
      draft.updatedAt,
    ],
  );
}

export async function deleteDraft(connection, date) {
  await connection.runAsync('DELETE FROM entry_drafts WHERE date = ?', [date]);
}
