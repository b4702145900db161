import { group } from 'd3-array';

/**
 * @typedef {object} Dosage One period with the same dose.
 * @property {string} id
 * @property {number} amount
 * @property {string} unit
 * @property {string} frequency The user's words, such as "twice a day".
 * @property {string} startDate
 * @property {string | null} endDate Inclusive; null while the period is open.
 */

/**
 * @typedef {object} Medicine
 * @property {string} id
 * @property {string} name
 * @property {'regular' | 'as_needed'} kind
 * @property {string} createdAt
 * @property {Dosage[]} dosages At least one; oldest first, without overlap.
 */

/** @returns {Promise<Medicine[]>} */
export async function listMedicines(connection) {
  const medicines = await connection.getAllAsync(
    'SELECT id, name, kind, created_at AS createdAt FROM medicines ORDER BY name COLLATE NOCASE, id',
  );
  const dosageRows = await connection.getAllAsync(
    `SELECT medicine_id AS medicineId, id, amount, unit, frequency,
       start_date AS startDate, end_date AS endDate
     FROM dosages ORDER BY start_date`,
  );
  const rowsByMedicineId = group(dosageRows, (row) => row.medicineId);
  return medicines.map((medicine) => ({
    ...medicine,
    dosages: rowsByMedicineId.get(medicine.id).map(({ medicineId, ...dosage }) => dosage),
  }));
}

/** @param {Medicine} medicine */
export async function upsertMedicine(connection, { id, name, kind, createdAt, dosages }) {
  await connection.runAsync(
    `INSERT INTO medicines (id, name, kind, created_at) VALUES (?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET name = excluded.name, kind = excluded.kind`,
    [id, name, kind, createdAt],
  );
  await connection.runAsync('DELETE FROM dosages WHERE medicine_id = ?', [id]);
  for (const dosage of dosages) {
    await connection.runAsync(
      `INSERT INTO dosages (id, medicine_id, amount, unit, frequency, start_date, end_date)
       VALUES (?, ?, ?, ?, ?, ?, ?)`,
      [
        dosage.id,
        id,
        dosage.amount,
        dosage.unit,
        dosage.frequency,
        dosage.startDate,
        dosage.endDate,
      ],
    );
  }
}

/** Also deletes the medicine's dosages and doses. */
export function deleteMedicine(connection, id) {
  return connection.runAsync('DELETE FROM medicines WHERE id = ?', [id]);
}
