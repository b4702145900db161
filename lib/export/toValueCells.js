import { listOptionLabels } from '../values/formatValue';

export const LIST_SEPARATOR = ' | ';

/** Returns one cell per described module, from values keyed by module ID. */
export function toValueCells(modules, values) {
  return modules.map((module) => {
    const value = values[module.id];
    const isChoice = module.options.length > 0;
    if (value === undefined || !isChoice) return value;
    return listOptionLabels(module, [value].flat()).join(LIST_SEPARATOR);
  });
}
