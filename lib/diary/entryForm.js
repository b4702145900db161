import isEqual from 'fast-deep-equal';

import { isBlankInput } from '../values/fieldInput';

/**
 * The editable part of an entry. inputs is keyed by module ID.
 * @typedef {{inputs: Record<string, import('../values/fieldInput').FieldInput>, note: string}} EntryForm
 */

export function omitBlankInputs(inputs) {
  return Object.fromEntries(Object.entries(inputs).filter(([, input]) => !isBlankInput(input)));
}

/**
 * @param {EntryForm} form
 * @param {EntryForm} savedForm
 */
export function hasUnsavedChanges(form, savedForm) {
  return form.note !== savedForm.note || !isEqual(omitBlankInputs(form.inputs), savedForm.inputs);
}

function omitArchivedOptions(module, value) {
  const isActive = (code) =>
    module.options.some((option) => option.code === code && !option.isArchived);
  if (module.fieldType === 'multichoice') return value.filter(isActive);
  if (module.fieldType === 'choice') return isActive(value) ? value : null;
  return value;
}

/** Returns the inputs that "Same as yesterday" adds. It never replaces an answer. */
export function getRepeatedInputs(modules, inputs, previousValues) {
  const repeatedInputs = modules
    .filter((module) => module.isRepeatable && module.id in previousValues)
    .filter((module) => isBlankInput(inputs[module.id]))
    .map((module) => [module.id, omitArchivedOptions(module, previousValues[module.id])]);
  return omitBlankInputs(Object.fromEntries(repeatedInputs));
}
