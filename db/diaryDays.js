/**
 * Lists the dates that have an entry or a draft, newest first.
 * @param {{beforeDate: string, limit: number}} page beforeDate is exclusive.
 * @returns {Promise<string[]>}
 */
export async function listDiaryDates(connection, { beforeDate, limit }) {
  const rows = await connection.getAllAsync(
    `SELECT date FROM entries WHERE date < ?1
     UNION
     SELECT date FROM entry_drafts WHERE date < ?1
     ORDER BY date DESC LIMIT ?2`,
    [beforeDate, limit],
  );
  return rows.map((row) => row.date);
}

/**
 * Returns the latest run of consecutive saved entries up to lastDate, or null without an entry.
 * The query walks the date index backward and stops at the first gap, so it reads no values and
 * nothing older than the run.
 * @returns {Promise<{startDate: string, endDate: string} | null>}
 */
export function getLatestEntryRun(connection, lastDate) {
  return connection.getFirstAsync(
    `SELECT date AS startDate, (SELECT max(date) FROM entries WHERE date <= ?1) AS endDate
     FROM entries
     WHERE date <= ?1 AND NOT EXISTS (
       SELECT 1 FROM entries AS previous WHERE previous.date = date(entries.date, '-1 day')
     )
     ORDER BY date DESC LIMIT 1`,
    [lastDate],
  );
}
