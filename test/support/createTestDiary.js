import { createDatabase } from '../../db/createDatabase';
import { migrateDatabase } from '../../db/migrate';
import { insertProfile } from '../../db/profile';
import { getCurrentTimestamp } from '../../lib/timestamps';
import { createTestServices } from './createTestServices';

/** Returns test services whose database is open, migrated and has a profile. */
export async function createTestDiary(overrides) {
  const services = createTestServices(overrides);
  const database = await createDatabase(await services.openConnection('okapi.db'));
  await migrateDatabase(database);
  const profile = { id: services.createId(), createdAt: getCurrentTimestamp(services.clock) };
  await database.write((connection) => insertProfile(connection, profile));
  return { ...services, database };
}
