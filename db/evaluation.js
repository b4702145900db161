import { addDays } from '../lib/dates';

/** Returns the number of doses taken in the inclusive date range, by medicine ID. */
export async function countDosesByMedicine(connection, { startDate, endDate }) {
  const rows = await connection.getAllAsync(
    `SELECT medicine_id AS medicineId, count(*) AS doseCount
     FROM doses INDEXED BY doses_by_time
     WHERE taken_at >= ? AND taken_at < ?
     GROUP BY medicine_id`,
    [startDate, addDays(endDate, 1)],
  );
  return Object.fromEntries(rows.map((row) => [row.medicineId, row.doseCount]));
}

/** Returns the date of the latest doctor visit before date, or null. */
export async function getLastVisitDate(connection, date) {
  const row = await connection.getFirstAsync(
    `SELECT start_date AS date FROM findings
     WHERE type = 'visit' AND start_at < ?
     ORDER BY start_at DESC LIMIT 1`,
    [date],
  );
  return row?.date ?? null;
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
