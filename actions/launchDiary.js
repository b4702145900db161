import { finishCleanup } from './cleanup/finishCleanup';
import { openDiary } from './openDiary';

/**
 * Opens the diary and removes what the previous process left behind. A failed removal does not
 * keep the diary from opening.
 * @returns {Promise<import('../db/createDatabase').Database>}
 */
export async function launchDiary(deviceServices) {
  const database = await openDiary(deviceServices);
  await finishCleanup({ ...deviceServices, database });
  return database;
}
