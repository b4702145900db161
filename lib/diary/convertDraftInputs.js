const swapSeparators = (text) => text.replace(/[.,]/g, (symbol) => (symbol === '.' ? ',' : '.'));

/**
 * Converts the editor's inputs to those of a stored draft, and back. A draft holds typed numbers
 * as in a locale with a decimal point, so "1,125" keeps its meaning when the language changes.
 */
export function convertDraftInputs(modules, inputs, { decimalSeparator }) {
  if (decimalSeparator === '.') return inputs;
  const numberInputs = modules
    .filter((module) => module.fieldType === 'number' && module.id in inputs)
    .map((module) => [module.id, swapSeparators(inputs[module.id])]);
  return { ...inputs, ...Object.fromEntries(numberInputs) };
}
