import { updateSharesCondition } from '../../db/research/identity';
import { queueCondition, queueConditionDeletion } from '../../db/research/queue';

/** Gives or takes back the separate consent for the condition code. */
export function setConditionSharing({ database }, sharesCondition) {
  return database.write(async (connection) => {
    await updateSharesCondition(connection, sharesCondition);
    await (sharesCondition ? queueCondition(connection) : queueConditionDeletion(connection));
  });
}
