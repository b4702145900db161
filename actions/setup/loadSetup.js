import { listModules, listUsedModuleKeys } from '../../db/modules';
import { getProfile } from '../../db/profile';
import { getCurrentTemplate } from '../../db/templates';
import { listMissingStarterKeys } from '../../lib/modules/conditions';
import { createSetup } from '../../lib/modules/setup';

/**
 * Reads the stored setup of scope. Before the first template, the starter set is the active list.
 * @returns {Promise<import('../../lib/modules/setup').Setup>}
 */
export async function loadSetup(connection, { scope, regionCode }) {
  const template = await getCurrentTemplate(connection, scope);
  const { conditionCode } = await getProfile(connection);
  const activeKeys = template
    ? template.modules.map(({ key }) => key)
    : listMissingStarterKeys({ conditionCode, scope, regionCode, activeKeys: [] });
  return createSetup({
    scope,
    activeKeys,
    storedModules: await listModules(connection),
    usedKeys: await listUsedModuleKeys(connection),
  });
}
