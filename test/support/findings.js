import { listFindingsPage, upsertFinding } from '../../db/findings';
import { createFinding } from '../../lib/findings/createFinding';
import { convertKeysToIds } from './modules';

/** values is keyed by module key. The defaults are an episode on 2027-01-14. */
export function storeFinding(services, { values = {}, ...fields } = {}) {
  return services.database.write(async (connection) =>
    upsertFinding(
      connection,
      createFinding({
        id: 'finding-1',
        type: 'episode',
        title: 'Fever',
        startAt: '2027-01-14T06:00:00+01:00',
        values: await convertKeysToIds(connection, values),
        ...fields,
      }),
    ),
  );
}

/** Stores each of findings under its own ID. The defaults are a visit on 2027-01-12. */
export async function storeFindings(services, findings) {
  const visit = { type: 'visit', title: 'Check-up', startAt: '2027-01-12T08:30:00+01:00' };
  for (const fields of findings) {
    await storeFinding(services, { id: services.createId(), ...visit, ...fields });
  }
}

export function createLabValue(fields) {
  return {
    id: crypto.randomUUID(),
    name: 'CRP',
    comparator: null,
    value: 12,
    unit: 'mg/L',
    refLow: 0,
    refHigh: 5,
    ...fields,
  };
}

/** Lists the stored findings, newest first. */
export function readFindings(services) {
  return services.database.read((connection) =>
    listFindingsPage(connection, { type: null, after: null, limit: 100 }),
  );
}
