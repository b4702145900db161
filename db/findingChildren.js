async function replaceValues(connection, { id: findingId, values }) {
  await connection.runAsync('DELETE FROM finding_values WHERE finding_id = ?', [findingId]);
  for (const [moduleId, value] of Object.entries(values)) {
    await connection.runAsync(
      'INSERT INTO finding_values (finding_id, module_id, value) VALUES (?, ?, ?)',
      [findingId, moduleId, JSON.stringify(value)],
    );
  }
}

async function replaceLabValues(connection, { id: findingId, labValues }) {
  await connection.runAsync('DELETE FROM lab_values WHERE finding_id = ?', [findingId]);
  for (const [position, labValue] of labValues.entries()) {
    const { id, name, comparator, value, unit, refLow, refHigh } = labValue;
    await connection.runAsync(
      `INSERT INTO lab_values
         (id, finding_id, position, name, comparator, value, unit, ref_low, ref_high)
       VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`,
      [id, findingId, position, name, comparator, value, unit, refLow, refHigh],
    );
  }
}

// An upsert, so that an attachment that stays keeps its created_at.
async function replaceAttachments(connection, { id: findingId, attachments, updatedAt }) {
  await connection.runAsync(
    'DELETE FROM attachments WHERE finding_id = ? AND id NOT IN (SELECT value FROM json_each(?))',
    [findingId, JSON.stringify(attachments.map((attachment) => attachment.id))],
  );
  for (const [position, { id, fileName }] of attachments.entries()) {
    await connection.runAsync(
      `INSERT INTO attachments (id, finding_id, position, file_name, mime, created_at)
       VALUES (?, ?, ?, ?, 'image/jpeg', ?)
       ON CONFLICT (id) DO UPDATE SET position = excluded.position`,
      [id, findingId, position, fileName, updatedAt],
    );
  }
}

export async function replaceFindingChildren(connection, finding) {
  await replaceValues(connection, finding);
  await replaceLabValues(connection, finding);
  await replaceAttachments(connection, finding);
}

export async function listAttachmentFileNames(connection) {
  const rows = await connection.getAllAsync('SELECT file_name AS fileName FROM attachments');
  return rows.map((row) => row.fileName);
}

/** Lists the most recently written lab values, with those of the newest finding first. */
export function listRecentLabValues(connection, limit) {
  return connection.getAllAsync(
    `SELECT name, unit, ref_low AS refLow, ref_high AS refHigh
     FROM (SELECT * FROM lab_values ORDER BY rowid DESC LIMIT ?) AS recent
     CROSS JOIN findings ON findings.id = recent.finding_id
     ORDER BY start_at DESC, position`,
    [limit],
  );
}

/** Lists the latest lab value before date for each spelling of name and unit, oldest first. */
export function listLatestLabValuesBefore(connection, date) {
  // With max(), SQLite takes the other columns from the row that has the maximum.
  return connection.getAllAsync(
    `SELECT max(start_at) AS startAt, start_date AS date, name, comparator, value, unit,
       ref_low AS refLow, ref_high AS refHigh
     FROM lab_values JOIN findings ON findings.id = lab_values.finding_id
     WHERE start_at < ?
     GROUP BY name, unit
     ORDER BY startAt`,
    [date],
  );
}
