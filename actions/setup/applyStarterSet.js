import { updateCondition } from '../../db/profile';
import { getCurrentTemplate } from '../../db/templates';
import { listMissingStarterKeys } from '../../lib/modules/conditions';
import { loadSetup } from './loadSetup';
import { writeSetup } from './writeSetup';

/** Returns, for each scope, the active keys and the starter set's keys that are not among them. */
export async function compareStarterSet(connection, conditionCode, regionCode) {
  const comparisons = [];
  for (const scope of ['daily', 'episode']) {
    const template = await getCurrentTemplate(connection, scope);
    const activeKeys = template?.modules.map(({ key }) => key) ?? [];
    const missingKeys = listMissingStarterKeys({ conditionCode, scope, regionCode, activeKeys });
    comparisons.push({ scope, activeKeys, missingKeys });
  }
  return comparisons;
}

/** Stores the condition and appends its starter modules to both templates. It removes nothing. */
export function applyStarterSet(services, conditionCode, conditionLabel = null) {
  const { regionCode } = services.locale.getLocale();
  return services.database.write(async (connection) => {
    await updateCondition(connection, { conditionCode, conditionLabel });
    const comparisons = await compareStarterSet(connection, conditionCode, regionCode);
    for (const { scope, activeKeys, missingKeys } of comparisons) {
      const setup = await loadSetup(connection, { scope, regionCode });
      await writeSetup(connection, services, {
        ...setup,
        activeKeys: [...activeKeys, ...missingKeys],
      });
    }
  });
}
