import { updateCondition } from '../../db/profile';
import { updateSettings } from '../../db/settings';
import { getCurrentTemplate } from '../../db/templates';
import { writeTemplate } from '../../dev/scenarios/saveTemplate';
import { listMissingStarterKeys } from '../../lib/modules/conditions';

/**
 * Completes onboarding through actions, without rendering. The default modules are pain, fatigue,
 * sleep, mood and medication_taken.
 * @param {object} services Must include database.
 * @param {object} [options]
 * @param {string} [options.conditionCode]
 * @param {(string | object)[]} [options.dailyItems] Replaces the starter set; see saveTemplate.
 * @returns The current daily template.
 */
export async function seedOnboarding(services, { conditionCode = null, dailyItems } = {}) {
  const { regionCode } = services.locale.getLocale();
  await services.database.write(async (connection) => {
    await updateCondition(connection, { conditionCode, conditionLabel: null });
    for (const scope of ['daily', 'episode']) {
      const starterKeys = listMissingStarterKeys({
        conditionCode,
        scope,
        regionCode,
        activeKeys: [],
      });
      const items = scope === 'daily' && dailyItems ? dailyItems : starterKeys;
      await writeTemplate(connection, services, scope, items);
    }
    await updateSettings(connection, { isOnboarded: true });
  });
  return services.database.read((connection) => getCurrentTemplate(connection, 'daily'));
}
