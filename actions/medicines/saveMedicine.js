import { upsertMedicine } from '../../db/medicines';
import { getCurrentTimestamp } from '../../lib/timestamps';

/** Stores medicine. A new medicine and a new dosage have no id yet. */
export function saveMedicine({ database, createId, clock }, medicine) {
  return database.write((connection) =>
    upsertMedicine(connection, {
      id: createId(),
      createdAt: getCurrentTimestamp(clock),
      ...medicine,
      dosages: medicine.dosages.map((dosage) => ({ id: createId(), ...dosage })),
    }),
  );
}
