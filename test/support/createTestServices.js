import { scryptSync } from 'node:crypto';

import { createFakeClock } from '../../dev/fakes/clock';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { createDatabaseFaults } from '../../dev/fakes/databaseFaults';
import { createFakeFiles } from '../../dev/fakes/files';
import { createResearchServer } from '../../dev/fakes/researchServer';
import { createSqliteStorage } from './sqlite';
import { synchronousAesGcm } from './synchronousAesGcm';

/** Returns the same key as the app's JavaScript scrypt, in a fraction of the time. */
async function deriveKeyNatively(password, salt, cost, onProgress) {
  const key = Uint8Array.from(scryptSync(password, salt, 32, { ...cost, maxmem: 2 ** 30 }));
  onProgress?.(1);
  return key;
}

/**
 * The services of a fresh install on Thursday, 2027-01-14 at 10:00 in Berlin, in British English.
 * @param {object} [overrides] Replacement services. databaseDirectory makes the database a file.
 */
export function createTestServices({ databaseDirectory, ...overrides } = {}) {
  const clock = overrides.clock ?? createFakeClock('2027-01-14T10:00:00+01:00', 'Europe/Berlin');
  const fakes = createFakeServices({ clock, files: overrides.files ?? createFakeFiles() });
  const storage = createSqliteStorage({ directory: databaseDirectory });
  const databaseFaults = createDatabaseFaults();
  const researchServer = createResearchServer();
  return {
    ...fakes,
    researchServer,
    researchApi: researchServer.api,
    cipher: { ...fakes.cipher, ...synchronousAesGcm, deriveKey: deriveKeyNatively },
    databaseFaults,
    openConnection: async (name) =>
      databaseFaults.wrapConnection(await storage.openConnection(name)),
    deleteDatabase: storage.deleteDatabase,
    ...overrides,
  };
}
