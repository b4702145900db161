import { MODULE_CATALOG, SCALE_RANGE } from '../../constants/moduleCatalog';
import { foldText } from '../foldText';
import { toFieldInput } from '../values/fieldInput';
import { parseNumber } from '../values/parseNumber';
import { toFormError } from '../values/toFormError';
import { hasOptions } from './definitions';
import { findKeyForUnit } from './units';

const MIN_OPTION_COUNT = 2;

/**
 * The module editor's typed state. An option's code is null until it is stored, and rowId
 * identifies its row while the form is open.
 * @typedef {object} ModuleForm
 * @property {string} label
 * @property {string} fieldType
 * @property {string} unit
 * @property {string} min
 * @property {string} max
 * @property {{rowId: number, code: string | null, label: string}[]} options
 */

export function appendOptionRow(options) {
  const rowId = Math.max(0, ...options.map((option) => option.rowId)) + 1;
  return [...options, { rowId, code: null, label: '' }];
}

function formatBound(bound, formatter) {
  return toFieldInput({ fieldType: 'number' }, bound, formatter) ?? '';
}

/**
 * @param {import('./describeModule').DescribedModule | null} module null for a new module.
 * @returns {ModuleForm}
 */
export function createModuleForm(module, formatter) {
  const isNumber = module?.fieldType === 'number';
  let options = (module?.options ?? [])
    .filter((option) => !option.isArchived)
    .map(({ code, label }, rowId) => ({ rowId, code, label }));
  while (options.length < MIN_OPTION_COUNT) options = appendOptionRow(options);
  return {
    label: module?.label ?? '',
    fieldType: module?.fieldType ?? 'scale',
    unit: module?.unit ?? '',
    min: isNumber ? formatBound(module.min, formatter) : '',
    max: isNumber ? formatBound(module.max, formatter) : '',
    options,
  };
}

/**
 * Merges changes into the form of the module with key. A switch to another catalog unit also
 * switches to that unit's range, since 30 to 45 would refuse every temperature in °F.
 */
export function changeModuleForm(form, changes, key, formatter) {
  const unitKey = findKeyForUnit(key, changes.unit);
  if (!unitKey || unitKey === findKeyForUnit(key, form.unit)) return { ...form, ...changes };
  const { min, max } = MODULE_CATALOG[unitKey];
  return {
    ...form,
    ...changes,
    min: formatBound(min, formatter),
    max: formatBound(max, formatter),
  };
}

function parseNumberSettings(form, decimalSeparator) {
  const errors = {};
  const [min, max] = ['min', 'max'].map((name) => {
    const { value = null, error } = parseNumber(form[name], decimalSeparator);
    if (error) errors[name] = toFormError(error);
    return value;
  });
  if (min !== null && max !== null && min > max) {
    errors.max = { key: 'setup.errors.minAboveMax' };
  }
  return { settings: { unit: form.unit.trim() || null, min, max }, errors };
}

function parseOptionSettings(form) {
  const options = form.options
    .map(({ code, label }) => ({ code, label: label.trim() }))
    .filter(({ label }) => label !== '');
  const distinctCount = new Set(options.map(({ label }) => foldText(label))).size;
  const errors = {};
  if (distinctCount < options.length) errors.options = { key: 'setup.errors.duplicateOption' };
  else if (options.length < MIN_OPTION_COUNT)
    errors.options = { key: 'setup.errors.tooFewOptions' };
  return { settings: { options }, errors };
}

function parseTypeSettings(form, decimalSeparator) {
  if (form.fieldType === 'number') return parseNumberSettings(form, decimalSeparator);
  if (hasOptions(form.fieldType)) return parseOptionSettings(form);
  return { settings: form.fieldType === 'scale' ? SCALE_RANGE : {}, errors: {} };
}

/**
 * Validates form, ignoring the fields that its type does not have.
 * @returns {{fields: object} | {errors: Record<string, import('../values/toFormError').FormError>}}
 */
export function parseModuleForm(form, decimalSeparator) {
  const label = form.label.trim();
  const { settings, errors } = parseTypeSettings(form, decimalSeparator);
  if (label === '') errors.label = { key: 'setup.errors.labelRequired' };
  if (Object.keys(errors).length > 0) return { errors };
  const defaults = { unit: null, min: null, max: null, options: [] };
  return { fields: { label, fieldType: form.fieldType, ...defaults, ...settings } };
}
