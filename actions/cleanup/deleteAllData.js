import { insertProfile } from '../../db/profile';
import { getCurrentTimestamp } from '../../lib/timestamps';
import { finishCleanup } from './finishCleanup';
import { replaceDiary } from './replaceDiary';

/**
 * Leaves the state of a fresh install and withdraws from research. If it rejects, the diary is
 * unchanged.
 * @returns {Promise<boolean>} False when some files remain until the next launch.
 */
export async function deleteAllData(services) {
  const profile = { id: services.createId(), createdAt: getCurrentTimestamp(services.clock) };
  await replaceDiary(services, null, (connection) => insertProfile(connection, profile));
  return finishCleanup(services);
}
