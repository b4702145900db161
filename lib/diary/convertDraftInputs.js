/**
 * Converts a typed number from the editor's form to that of a stored draft, and back. A draft
 * holds it as in a locale with a decimal point, so "1,125" keeps its meaning when the language
 * changes.
 */
export function convertDraftNumber(text, { decimalSeparator }) {
  if (decimalSeparator === '.') return text;
  return text.replace(/[.,]/g, (symbol) => (symbol === '.' ? ',' : '.'));
}

/** Applies convertDraftNumber to the inputs of the number modules. A cleared input is null. */
export function convertDraftInputs(modules, inputs, formatter) {
  const numberInputs = modules
    .filter((module) => module.fieldType === 'number' && inputs[module.id])
    .map((module) => [module.id, convertDraftNumber(inputs[module.id], formatter)]);
  return { ...inputs, ...Object.fromEntries(numberInputs) };
}
