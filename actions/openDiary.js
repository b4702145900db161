import { createDatabase } from '../db/createDatabase';
import { migrateDatabase } from '../db/migrate';
import { getProfile, insertProfile } from '../db/profile';
import { getCurrentTimestamp } from '../lib/timestamps';

const DATABASE_NAME = 'okapi.db';

/**
 * Opens and migrates the database, and creates the profile on the first launch. A failure closes
 * the connection and leaves the file in place.
 * @returns {Promise<import('../db/createDatabase').Database>}
 */
export async function openDiary({ openConnection, createId, clock }) {
  const openedConnection = await openConnection(DATABASE_NAME);
  try {
    const database = await createDatabase(openedConnection);
    await migrateDatabase(database);
    if (!(await database.read(getProfile))) {
      const profile = { id: createId(), createdAt: getCurrentTimestamp(clock) };
      await database.write((connection) => insertProfile(connection, profile));
    }
    return database;
  } catch (error) {
    await openedConnection.closeAsync();
    throw error;
  }
}
