import { CONSENT_VERSION } from '../../constants/research';
import { updateMode } from '../../db/profile';
import { clearResearchData, insertResearchIdentity } from '../../db/research/identity';
import { queueCondition, queueExistingRecords } from '../../db/research/queue';
import { hashParticipantId, retireParticipantId } from '../../lib/research/credentials';
import { getCurrentTimestamp } from '../../lib/timestamps';
import { loadParticipation, saveCredentials } from './credentials';

/**
 * Records the consent under a new participant ID, and withdraws a previous one.
 * @param {{birthYearRange: string | null, sharesCondition: boolean, includesHistory: boolean}} consent
 */
export function joinResearch(services, { birthYearRange, sharesCondition, includesHistory }) {
  return services.database.write(async (connection) => {
    const { credentials } = await loadParticipation(services, connection);
    const participantId = services.createId();
    await saveCredentials(services, { ...retireParticipantId(credentials), participantId });

    await clearResearchData(connection);
    await insertResearchIdentity(connection, {
      participantHash: hashParticipantId(participantId),
      consentVersion: CONSENT_VERSION,
      consentedAt: getCurrentTimestamp(services.clock),
      sharesCondition,
    });
    await updateMode(connection, { mode: 'research', birthYearRange });
    if (sharesCondition) await queueCondition(connection);
    if (includesHistory) await queueExistingRecords(connection);
  });
}
