import { formatValue } from '../values/formatValue';

function formatSummary(module, value, formatter, t) {
  const valueText = formatValue(module, value, formatter, t);
  if (module.fieldType === 'text') return valueText;
  if (module.key === 'sleep') return valueText;
  const isNumeric = ['scale', 'number', 'duration', 'time'].includes(module.fieldType);
  return `${module.label}${isNumeric ? '' : ':'} ${valueText}`;
}

/**
 * Describes the answered modules for a list row. text is short, and omits the label where the icon
 * or the value says enough; spokenText always has it.
 * @returns {{module: object, text: string, spokenText: string}[]} In the order of modules.
 */
export function summarizeValues(modules, values, formatter, t) {
  return modules
    .filter((module) => module.id in values)
    .map((module) => ({
      module,
      text: formatSummary(module, values[module.id], formatter, t),
      spokenText: `${module.label} ${formatValue(module, values[module.id], formatter, t)}`,
    }));
}
