import { addDays } from '../lib/dates';

/**
 * @typedef {object} Dose A dose that was taken.
 * @property {string} id
 * @property {string} medicineId
 * @property {string} medicineName
 * @property {string | null} findingId The episode that it was recorded on.
 * @property {string} takenAt
 * @property {number} amount
 * @property {string} unit
 * @property {string} lotNumber
 */

const SELECT_DOSES = `
  SELECT doses.id, medicine_id AS medicineId, medicines.name AS medicineName,
    finding_id AS findingId, taken_at AS takenAt, amount, unit, lot_number AS lotNumber
  FROM doses CROSS JOIN medicines ON medicines.id = medicine_id`;

/** @returns {Promise<Dose | null>} */
export function getDose(connection, id) {
  return connection.getFirstAsync(`${SELECT_DOSES} WHERE doses.id = ?`, [id]);
}

/** Lists all doses, oldest first. */
export function listDoses(connection) {
  return connection.getAllAsync(`${SELECT_DOSES} ORDER BY taken_at, doses.id`);
}

/** Lists one page, newest first. */
export function listDosePage(connection, { after, limit }) {
  const condition = after ? 'WHERE (taken_at, doses.id) < (?, ?)' : '';
  return connection.getAllAsync(
    `${SELECT_DOSES} ${condition} ORDER BY taken_at DESC, doses.id DESC LIMIT ?`,
    after ? [after.takenAt, after.id, limit] : [limit],
  );
}

/** Lists the doses of several episodes, oldest first. */
export function listDosesOfEpisodes(connection, findingIds) {
  return connection.getAllAsync(
    `${SELECT_DOSES} WHERE finding_id IN (SELECT value FROM json_each(?)) ORDER BY taken_at`,
    [JSON.stringify(findingIds)],
  );
}

/** Returns the newest dose that was recorded on any episode, or null. */
export function getLatestEpisodeDose(connection) {
  return connection.getFirstAsync(
    `${SELECT_DOSES} WHERE finding_id IS NOT NULL ORDER BY taken_at DESC LIMIT 1`,
  );
}

/** Lists the newest dose of each medicine, newest first. */
export function listLatestDoses(connection) {
  return connection.getAllAsync(
    `${SELECT_DOSES}
     WHERE doses.id IN (
       SELECT (SELECT id FROM doses WHERE medicine_id = medicines.id ORDER BY taken_at DESC LIMIT 1)
       FROM medicines)
     ORDER BY taken_at DESC`,
  );
}

export async function countDoses(connection, medicineId) {
  const { doseCount } = await connection.getFirstAsync(
    'SELECT count(*) AS doseCount FROM doses WHERE medicine_id = ?',
    [medicineId],
  );
  return doseCount;
}

export function upsertDose(connection, dose) {
  return connection.runAsync(
    `INSERT OR REPLACE INTO doses (id, medicine_id, finding_id, taken_at, amount, unit, lot_number)
     VALUES (?, ?, ?, ?, ?, ?, ?)`,
    [
      dose.id,
      dose.medicineId,
      dose.findingId,
      dose.takenAt,
      dose.amount,
      dose.unit,
      dose.lotNumber,
    ],
  );
}

export function deleteDose(connection, id) {
  return connection.runAsync('DELETE FROM doses WHERE id = ?', [id]);
}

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
