import { updateSettings } from '../../db/settings';
import { replaceAllRows } from '../../db/tableRows';
import { restoreResearchIdentity } from '../research/backupIdentity';

/**
 * Replaces the contents of every table in one transaction. The same commit decides the withdrawal
 * of a research identity other than participantId, and sets isCleanupPending for finishCleanup.
 * @param {string | null} participantId
 * @param {(connection: object, insertPage: Function) => Promise<unknown>} fillTables
 */
export function replaceDiary(services, participantId, fillTables) {
  return services.database.write(async (connection) => {
    await restoreResearchIdentity(services, connection, participantId, () =>
      replaceAllRows(connection, (insertPage) => fillTables(connection, insertPage)),
    );
    await updateSettings(connection, { isCleanupPending: true });
  });
}
