import { updateCondition } from '../../db/profile';
import { getCurrentTemplate } from '../../db/templates';
import { listMissingStarterKeys } from '../../lib/modules/conditions';
import { writeTemplate } from './saveTemplate';

/** Stores the condition and appends its starter modules to both templates. It removes nothing. */
export function applyStarterSet(services, conditionCode, conditionLabel = null) {
  const { regionCode } = services.locale.getLocale();
  return services.database.write(async (connection) => {
    await updateCondition(connection, { conditionCode, conditionLabel });
    for (const scope of ['daily', 'episode']) {
      const template = await getCurrentTemplate(connection, scope);
      const activeKeys = template?.modules.map(({ key }) => key) ?? [];
      const missingKeys = listMissingStarterKeys({ conditionCode, scope, regionCode, activeKeys });
      await writeTemplate(connection, services, scope, [...activeKeys, ...missingKeys]);
    }
  });
}
