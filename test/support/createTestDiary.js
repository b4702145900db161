import { openDiary } from '../../actions/openDiary';
import { createTestServices } from './createTestServices';

/** Returns test services whose database is open, migrated and has a profile. */
export async function createTestDiary(overrides) {
  const services = createTestServices(overrides);
  return { ...services, database: await openDiary(services) };
}
