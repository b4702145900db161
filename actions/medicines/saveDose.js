import { upsertDose } from '../../db/doses';
import { getCurrentTimestamp } from '../../lib/timestamps';

/** Stores a dose and returns its ID. By default it is new, taken now and on no episode. */
export async function saveDose({ database, createId, clock }, fields) {
  const defaults = { findingId: null, takenAt: getCurrentTimestamp(clock), lotNumber: '' };
  const dose = { id: createId(), ...defaults, ...fields };
  await database.write((connection) => upsertDose(connection, dose));
  return dose.id;
}
