import isEqual from 'fast-deep-equal';
import { MODULE_CATALOG, SCALE_RANGE } from '../../constants/moduleCatalog';

/**
 * A null label, of the module or of an option, stands for the catalog's translated label.
 * @typedef {object} Module
 * @property {string} [id] Absent until the module is stored.
 * @property {string} key A catalog key or custom_<n>.
 * @property {'daily' | 'episode'} scope
 * @property {string | null} label
 * @property {string} fieldType
 * @property {string | null} unit
 * @property {number | null} min
 * @property {number | null} max
 * @property {{code: string, label: string | null, isArchived: boolean}[]} options
 * @property {boolean} isCustom
 * @property {boolean} [isArchived] True when the current template omits the stored module.
 */

export function hasOptions(fieldType) {
  return fieldType === 'choice' || fieldType === 'multichoice';
}

/** @returns {Module} */
export function createCatalogModule(key) {
  if (!MODULE_CATALOG[key]) throw new Error(`key must be a catalog key, received ${key}`);
  const {
    scope,
    fieldType,
    unit = null,
    min = null,
    max = null,
    optionCodes = [],
  } = MODULE_CATALOG[key];
  const options = optionCodes.map((code) => ({ code, label: null, isArchived: false }));
  return { key, scope, label: null, fieldType, unit, min, max, options, isCustom: false };
}

/**
 * @param {{label: string, fieldType: string, unit?: string, min?: number, max?: number, optionLabels?: string[]}} definition
 * @returns {Module}
 */
export function createCustomModule(key, scope, definition) {
  const { label, fieldType, unit = null, min = null, max = null, optionLabels = [] } = definition;
  const options = optionLabels.map((optionLabel, index) => ({
    code: `option_${index + 1}`,
    label: optionLabel,
    isArchived: false,
  }));
  const range = fieldType === 'scale' ? SCALE_RANGE : { min, max };
  return { key, scope, label, fieldType, unit, ...range, options, isCustom: true };
}

/** Returns n for custom_<n>, and 0 for any other key. */
export function getCustomKeyNumber(key) {
  return Number(key.match(/^custom_(\d+)$/)?.[1] ?? 0);
}

export function getNextCustomKey(existingKeys) {
  return `custom_${Math.max(0, ...existingKeys.map(getCustomKeyNumber)) + 1}`;
}

/** True when values stored for original would have another meaning under edited. */
export function hasDifferentMeasure(original, edited) {
  return original.fieldType !== edited.fieldType || original.unit !== edited.unit;
}

export function isSameDefinition(first, second) {
  const fieldNames = ['label', 'fieldType', 'unit', 'min', 'max', 'options'];
  return fieldNames.every((fieldName) => isEqual(first[fieldName], second[fieldName]));
}
