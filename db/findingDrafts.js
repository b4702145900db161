/** @returns {Promise<import('../lib/findings/findingForm').FindingForm | null>} */
export async function getFindingDraft(connection) {
  const row = await connection.getFirstAsync('SELECT form FROM finding_drafts');
  return row ? JSON.parse(row.form) : null;
}

export function upsertFindingDraft(connection, form) {
  return connection.runAsync('INSERT OR REPLACE INTO finding_drafts (id, form) VALUES (1, ?)', [
    JSON.stringify(form),
  ]);
}

export function deleteFindingDraft(connection) {
  return connection.runAsync('DELETE FROM finding_drafts');
}
