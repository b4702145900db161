import isEqual from 'fast-deep-equal';
import { MODULE_CATALOG } from '../../constants/moduleCatalog';
import { createCatalogModule, createCustomModule, getNextCustomKey } from './definitions';
import { getRegionalKey, getSiblingKey } from './units';

/**
 * The editable state of one scope's modules.
 * @typedef {object} Setup
 * @property {'daily' | 'episode'} scope
 * @property {import('./definitions').Module[]} modules Custom modules, then the whole catalog.
 * @property {string[]} activeKeys In display order.
 * @property {string[]} usedKeys The modules that have a stored value.
 * @property {string[]} deletedKeys Unused custom modules to delete on save.
 * @property {string[]} reservedKeys The stored keys of both scopes, which no new module may take.
 */

/** @returns {Setup} */
export function createSetup({ scope, storedModules, activeKeys, usedKeys }) {
  const customModules = storedModules.filter((module) => module.isCustom && module.scope === scope);
  const catalogModules = Object.keys(MODULE_CATALOG)
    .filter((key) => MODULE_CATALOG[key].scope === scope)
    .map((key) => storedModules.find((module) => module.key === key) ?? createCatalogModule(key));
  return {
    scope,
    modules: [...customModules, ...catalogModules],
    activeKeys,
    usedKeys,
    deletedKeys: [],
    reservedKeys: storedModules.map(({ key }) => key),
  };
}

export function findModule(setup, key) {
  return setup.modules.find((module) => module.key === key);
}

export function listActiveModules(setup) {
  return setup.activeKeys.map((key) => findModule(setup, key));
}

/**
 * Splits the inactive modules into those with stored values and the rest. Of two unit siblings
 * the rest holds the region's, and neither while one is active or has values.
 */
export function groupInactiveModules(setup, regionCode) {
  const { modules, activeKeys, usedKeys } = setup;
  const inactiveModules = modules.filter(({ key }) => !activeKeys.includes(key));
  const listedKeys = [...activeKeys, ...usedKeys];
  return {
    archivedModules: inactiveModules.filter(({ key }) => usedKeys.includes(key)),
    availableModules: inactiveModules.filter(
      ({ key }) =>
        !usedKeys.includes(key) &&
        !listedKeys.includes(getSiblingKey(key)) &&
        getRegionalKey(key, regionCode) === key,
    ),
  };
}

/** Puts key at the position of replacedKey when that is active, and otherwise last. */
export function activateModule(setup, key, replacedKey = key) {
  const activeKeys = setup.activeKeys.includes(replacedKey)
    ? setup.activeKeys.map((activeKey) => (activeKey === replacedKey ? key : activeKey))
    : [...setup.activeKeys, key];
  return { ...setup, activeKeys: [...new Set(activeKeys)] };
}

export function deactivateModule(setup, key) {
  return { ...setup, activeKeys: setup.activeKeys.filter((activeKey) => activeKey !== key) };
}

export function moveModule(setup, fromIndex, toIndex) {
  const activeKeys = [...setup.activeKeys];
  activeKeys.splice(toIndex, 0, ...activeKeys.splice(fromIndex, 1));
  return { ...setup, activeKeys };
}

export function updateModule(setup, editedModule) {
  const modules = setup.modules.map((module) =>
    module.key === editedModule.key ? editedModule : module,
  );
  return { ...setup, modules };
}

/** Adds an active custom module, at the position of replacedKey when that is given. */
export function addCustomModule(setup, definition, replacedKey) {
  const key = getNextCustomKey([
    ...setup.reservedKeys,
    ...setup.modules.map((module) => module.key),
  ]);
  const modules = [createCustomModule(key, setup.scope, definition), ...setup.modules];
  return activateModule({ ...setup, modules }, key, replacedKey);
}

/** True for a custom module without values: the only kind whose key carries no meaning yet. */
export function isUnusedCustomModule(setup, module) {
  return module.isCustom && !setup.usedKeys.includes(module.key);
}

export function removeModule(setup, key) {
  const isStored = findModule(setup, key).id !== undefined;
  return {
    ...deactivateModule(setup, key),
    modules: setup.modules.filter((module) => module.key !== key),
    deletedKeys: isStored ? [...setup.deletedKeys, key] : setup.deletedKeys,
  };
}

export function hasSetupChanges(savedSetup, draftSetup) {
  return !isEqual(savedSetup, draftSetup);
}

/**
 * Carries the unsaved changes of draftSetup over from previousSetup to currentSetup. The stored
 * state changes under an open draft when a starter set is added or a first value is recorded.
 */
export function rebaseSetup(draftSetup, previousSetup, currentSetup) {
  const addedKeys = currentSetup.activeKeys.filter(
    (key) => !previousSetup.activeKeys.includes(key),
  );
  return {
    ...currentSetup,
    modules: draftSetup.modules.map((module) =>
      isEqual(module, findModule(previousSetup, module.key))
        ? findModule(currentSetup, module.key)
        : module,
    ),
    activeKeys: [...new Set([...draftSetup.activeKeys, ...addedKeys])],
    deletedKeys: draftSetup.deletedKeys,
  };
}
