import { parseNumber } from '../values/parseNumber';
import { toFormError } from '../values/toFormError';
import { formatLabNumber, formatLabValue } from './formatLabValue';
import { getLabNameKey, getLabSeriesKey } from './labCodes';
import { parseLabResult } from './parseLabResult';

/**
 * A lab value while it is edited. All fields hold typed text.
 * @typedef {object} LabRow
 * @property {string} id
 * @property {string} name
 * @property {string} result The comparator and the number.
 * @property {string} unit
 * @property {string} refLow
 * @property {string} refHigh
 * @property {boolean} isUnitRecalled The unit came from a suggestion, not from the user.
 * @property {boolean} isRangeRecalled The range came from an earlier lab value.
 */

const TEXT_FIELDS = ['name', 'result', 'unit', 'refLow', 'refHigh'];

/** @returns {LabRow} */
export function createLabRow(id) {
  const blankFields = Object.fromEntries(TEXT_FIELDS.map((field) => [field, '']));
  return { id, ...blankFields, isUnitRecalled: false, isRangeRecalled: false };
}

function toRangeTexts({ refLow, refHigh }, formatter) {
  const formatBound = (bound) => (bound === null ? '' : formatLabNumber(bound, formatter));
  return { refLow: formatBound(refLow), refHigh: formatBound(refHigh) };
}

export function toLabRow(labValue, formatter) {
  return {
    ...createLabRow(labValue.id),
    name: labValue.name,
    result: formatLabValue({ ...labValue, unit: '' }, formatter),
    unit: labValue.unit,
    ...toRangeTexts(labValue, formatter),
  };
}

export function isBlankLabRow(row) {
  return TEXT_FIELDS.every((field) => row[field].trim() === '');
}

function recallUnit(row, suggestions) {
  if (row.unit !== '' && !row.isUnitRecalled) return row;
  const nameKey = getLabNameKey(row.name);
  const match = suggestions.find((suggestion) => getLabNameKey(suggestion.name) === nameKey);
  return { ...row, unit: match?.unit ?? '', isUnitRecalled: match !== undefined };
}

function recallRange(row, suggestions, formatter) {
  if ((row.refLow !== '' || row.refHigh !== '') && !row.isRangeRecalled) return row;
  const seriesKey = getLabSeriesKey(row);
  const match = suggestions.find((suggestion) => getLabSeriesKey(suggestion) === seriesKey);
  const range = toRangeTexts(match ?? { refLow: null, refHigh: null }, formatter);
  return { ...row, ...range, isRangeRecalled: range.refLow !== '' || range.refHigh !== '' };
}

/**
 * Sets one field of row. A new name recalls its last unit, and a new name or unit recalls the
 * last range of that series. Text that the user typed is never replaced.
 */
export function changeLabRow(row, field, text, suggestions, formatter) {
  const changedRow = { ...row, [field]: text };
  switch (field) {
    case 'name':
      return recallRange(recallUnit(changedRow, suggestions), suggestions, formatter);
    case 'unit':
      return recallRange({ ...changedRow, isUnitRecalled: false }, suggestions, formatter);
    case 'result':
      return changedRow;
    default:
      return { ...changedRow, isRangeRecalled: false };
  }
}

/**
 * @param {LabRow} row
 * @returns {{labValue: object} | {errors: Record<string, import('../values/toFormError').FormError>}}
 *   errors is keyed by field.
 */
export function parseLabRow(row, decimalSeparator) {
  const result = parseLabResult(row.result, decimalSeparator);
  const low = parseNumber(row.refLow, decimalSeparator);
  const high = parseNumber(row.refHigh, decimalSeparator);
  const isRangeReversed = (low.value ?? -Infinity) > (high.value ?? Infinity);

  const errorEntries = Object.entries({
    name: row.name.trim() === '' && { key: 'labs.errors.nameRequired' },
    result:
      result.value === null
        ? { key: 'labs.errors.valueRequired' }
        : result.error && toFormError(result.error),
    refLow: isRangeReversed
      ? { key: 'labs.errors.rangeReversed' }
      : low.error && toFormError(low.error),
    refHigh: high.error && toFormError(high.error),
  }).filter(([, error]) => error);
  if (errorEntries.length > 0) return { errors: Object.fromEntries(errorEntries) };

  return {
    labValue: {
      id: row.id,
      name: row.name.trim(),
      ...result,
      unit: row.unit.trim(),
      refLow: low.value,
      refHigh: high.value,
    },
  };
}
