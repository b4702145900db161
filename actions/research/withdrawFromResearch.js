import { clearResearchData } from '../../db/research/identity';
import { retireParticipantId } from '../../lib/research/credentials';
import { loadParticipation, saveCredentials } from './credentials';

/**
 * Stops uploads, clears the queue and switches to documentation mode. It needs no network: the
 * uploader sends the deletion request from secure storage, which outlives the database's contents.
 */
export function withdrawFromResearch(services) {
  return services.database.write(async (connection) => {
    const { credentials } = await loadParticipation(services, connection);
    await saveCredentials(services, retireParticipantId(credentials));
    await clearResearchData(connection);
  });
}
