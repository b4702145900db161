import { formatWithUnit } from './formatWithUnit';
import { MAX_FRACTION_DIGITS } from './parseNumber';

/** Returns the labels of the options with the given codes, in the module's order. */
export function listOptionLabels(module, codes) {
  return module.options
    .filter((option) => codes.includes(option.code))
    .map((option) => option.label);
}

/** Returns the display text of an answered value. module is a described module. */
export function formatValue(module, value, { t, formatter }) {
  switch (module.fieldType) {
    case 'scale':
    case 'number':
      return formatWithUnit(formatter.formatNumber(value, MAX_FRACTION_DIGITS), module.unit);
    case 'boolean':
      return t(value ? 'common.yes' : 'common.no');
    case 'choice':
    case 'multichoice':
      return listOptionLabels(module, [value].flat()).join(', ');
    case 'duration':
      return formatter.formatDuration(value);
    case 'time':
      return formatter.formatTime(value);
    default:
      return value;
  }
}
