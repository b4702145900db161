import { hasDifferentMeasure, hasOptions } from './definitions';
import { getModuleLabel } from './describeModule';
import { listRenamedOptions, mergeOptions } from './mergeOptions';
import {
  activateModule,
  addCustomModule,
  findModule,
  isUnusedCustomModule,
  updateModule,
} from './setup';
import { findKeyForUnit } from './units';

/**
 * Returns the module that takes the edited type and unit: original itself, its catalog sibling, or
 * null when only a new custom module can.
 */
function findEditTarget(setup, original, fields) {
  if (isUnusedCustomModule(setup, original) || !hasDifferentMeasure(original, fields))
    return original;
  const key = fields.fieldType === original.fieldType && findKeyForUnit(original.key, fields.unit);
  return key ? findModule(setup, key) : null;
}

/**
 * Returns the renames that could change the meaning of a key or option code, about which only the
 * user can decide. A catalog key has a fixed meaning even before it has values.
 */
export function findAmbiguousRenames(setup, original, fields, t) {
  if (isUnusedCustomModule(setup, original) || !findEditTarget(setup, original, fields)) {
    return { isLabelRenamed: false, renamedOptions: [] };
  }
  return {
    isLabelRenamed: fields.label !== getModuleLabel(original, t),
    renamedOptions: listRenamedOptions(original.options, fields.options, t),
  };
}

export function createModule(setup, fields, replacedKey) {
  const optionLabels = fields.options.map(({ label }) => label);
  return addCustomModule(setup, { ...fields, optionLabels }, replacedKey);
}

// A null label follows the app's language, so it is kept unless the user typed another name.
function resolveLabel(target, label, t) {
  if (target.isCustom) return label;
  return label === getModuleLabel({ ...target, label: null }, t) ? null : label;
}

/**
 * Applies the parsed form fields to original and activates the result at original's position.
 * @param {{isNewModule?: boolean, newOptionCodes?: string[]}} decisions Whether the renamed module
 *   is another item, and the codes of the renamed options that are other answers.
 * @returns {import('./setup').Setup}
 */
export function editModule(setup, original, fields, t, decisions = {}) {
  const { isNewModule = false, newOptionCodes = [] } = decisions;
  const target = isNewModule ? null : findEditTarget(setup, original, fields);
  if (!target) return createModule(setup, fields, original.key);

  const editedOptions = fields.options.map((option) =>
    newOptionCodes.includes(option.code) ? { ...option, code: null } : option,
  );
  const editedModule = {
    ...target,
    ...fields,
    label: resolveLabel(target, fields.label, t),
    unit: target.isCustom ? fields.unit : target.unit,
    options: hasOptions(fields.fieldType) ? mergeOptions(target.options, editedOptions, t) : [],
  };
  return activateModule(updateModule(setup, editedModule), target.key, original.key);
}

/** Returns the module that fields would give, with every rename taken as the same item. */
export function previewModule(setup, original, fields, t) {
  const soloSetup = { ...setup, activeKeys: [] };
  const nextSetup = original
    ? editModule(soloSetup, original, fields, t)
    : createModule(soloSetup, fields);
  return findModule(nextSetup, nextSetup.activeKeys[0]);
}
