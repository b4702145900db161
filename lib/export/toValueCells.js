import { hasOptions } from '../modules/definitions';
import { listOptionLabels } from '../values/formatValue';

export const LIST_SEPARATOR = ' | ';

function toValueCell(module, value) {
  if (value === undefined) return null;
  if (!hasOptions(module.fieldType)) return value;
  return listOptionLabels(module, [value].flat()).join(LIST_SEPARATOR);
}

/** Returns one cell per described module, from values keyed by module ID. */
export function toValueCells(modules, values) {
  return modules.map((module) => toValueCell(module, values[module.id]));
}
