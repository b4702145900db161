import isEqual from 'fast-deep-equal';
import {
  archiveInactiveModules,
  deleteModule,
  listModules,
  listUsedModuleKeys,
  upsertModule,
} from '../../db/modules';
import { getCurrentTemplate, insertTemplate } from '../../db/templates';
import {
  createCatalogModule,
  getNextCustomKey,
  hasDifferentMeasure,
  isSameDefinition,
} from '../../lib/modules/definitions';
import { getCurrentTimestamp } from '../../lib/timestamps';

// A catalog module gets a row when it is first activated or edited.
function needsRow(setup, module) {
  return (
    module.id !== undefined ||
    module.isCustom ||
    setup.activeKeys.includes(module.key) ||
    !isSameDefinition(module, createCatalogModule(module.key))
  );
}

/**
 * Stores the new and edited modules, and returns a map from each setup key to its module ID.
 * Keys and usage are checked again here, since both can change while the setup is being edited.
 */
async function writeModules(connection, services, setup, storedModules, usedKeys) {
  const takenKeys = storedModules.map(({ key }) => key);
  const idsByKey = new Map();

  // New custom modules are listed newest first, and their keys are assigned oldest first.
  for (const module of setup.modules.filter((item) => needsRow(setup, item)).reverse()) {
    const storedModule = storedModules.find((item) =>
      module.isCustom ? item.id === module.id : item.key === module.key,
    );
    const canUpdate =
      storedModule && !(usedKeys.includes(module.key) && hasDifferentMeasure(storedModule, module));
    const id = canUpdate ? storedModule.id : services.createId();
    const key = canUpdate || !module.isCustom ? module.key : getNextCustomKey(takenKeys);
    if (!canUpdate || !isSameDefinition(storedModule, module)) {
      await upsertModule(connection, { ...module, id, key });
    }
    takenKeys.push(key);
    idsByKey.set(module.key, id);
  }
  return idsByKey;
}

/**
 * Stores setup inside the caller's transaction. A template version is added only when the active
 * modules, their order or their definitions changed.
 * @param {import('../../lib/modules/setup').Setup} setup
 */
export async function writeSetup(connection, services, setup) {
  const { scope, activeKeys, deletedKeys } = setup;
  if (scope === 'daily' && activeKeys.length === 0) {
    throw new Error('activeKeys must not be empty for scope daily');
  }
  const previousTemplate = await getCurrentTemplate(connection, scope);
  const storedModules = await listModules(connection);
  const usedKeys = await listUsedModuleKeys(connection);

  const idsByKey = await writeModules(connection, services, setup, storedModules, usedKeys);
  const moduleIds = activeKeys.map((key) => idsByKey.get(key));
  await archiveInactiveModules(connection, scope, moduleIds);

  const modules = await listModules(connection);
  const activeModules = moduleIds.map((id) => modules.find((module) => module.id === id));
  if (!isEqual(activeModules, previousTemplate?.modules)) {
    const createdAt = getCurrentTimestamp(services.clock);
    await insertTemplate(connection, { id: services.createId(), scope, moduleIds, createdAt });
  }

  for (const { id, key } of storedModules) {
    if (deletedKeys.includes(key) && !usedKeys.includes(key)) await deleteModule(connection, id);
  }
}
