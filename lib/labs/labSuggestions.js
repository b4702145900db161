import { groups } from 'd3-array';

import { ANALYTES_BY_CONDITION, LAB_ANALYTES, LAB_UNITS } from '../../constants/labCatalog';
import { foldText } from '../foldText';
import { getLabNameKey, getLabSeriesKey } from './labCodes';

const MAX_SUGGESTION_COUNT = 8;
const COMMON_UNITS = ['mg_l', 'mg_dl', 'g_l', 'mmol_l', 'umol_l', 'u_l', 'percent'];

/**
 * @typedef {object} LabSuggestion
 * @property {string} name
 * @property {string} unit
 * @property {number | null} refLow
 * @property {number | null} refHigh
 * @property {boolean} isRelevant It comes from the user's history or starter set.
 */

function keepFirstByKey(items, getKey) {
  return groups(items, getKey).map(([, [firstItem]]) => firstItem);
}

function listCatalogSeries(analyteCodes, language, isRelevant) {
  return analyteCodes.flatMap((code) =>
    LAB_ANALYTES[code].units.map((unitCode) => ({
      name: LAB_ANALYTES[code].names[language],
      unit: LAB_UNITS[unitCode][0],
      refLow: null,
      refHigh: null,
      isRelevant,
    })),
  );
}

/**
 * Lists one suggestion per series: the history first, then the starter set, then the catalog.
 * @param {object[]} history Earlier lab values, newest first.
 * @returns {LabSuggestion[]}
 */
export function listLabSuggestions(history, conditionCode, language) {
  const suggestions = [
    ...history.map((labValue) => ({ ...labValue, isRelevant: true })),
    ...listCatalogSeries(ANALYTES_BY_CONDITION[conditionCode] ?? [], language, true),
    ...listCatalogSeries(Object.keys(LAB_ANALYTES), language, false),
  ];
  return keepFirstByKey(suggestions, getLabSeriesKey);
}

/** Lists the names that complete row.name, except those that one of rows already has. */
export function suggestLabNames(suggestions, row, rows) {
  const typedText = foldText(row.name);
  const usedKeys = new Set(rows.map(({ name }) => getLabNameKey(name)));
  const matches = suggestions.filter(({ name, isRelevant }) =>
    typedText === '' ? isRelevant : foldText(name).includes(typedText),
  );
  const names = matches.map(({ name }) => name);
  return keepFirstByKey(names, getLabNameKey)
    .filter((name) => !usedKeys.has(getLabNameKey(name)))
    .slice(0, MAX_SUGGESTION_COUNT);
}

/** Lists the units to choose from for row's analyte, or common units for an unknown one. */
export function suggestLabUnits(suggestions, row) {
  const nameKey = getLabNameKey(row.name);
  const units = suggestions
    .filter(({ name, unit }) => unit !== '' && getLabNameKey(name) === nameKey)
    .map(({ unit }) => unit);
  if (units.length === 0 && nameKey !== '') return COMMON_UNITS.map((code) => LAB_UNITS[code][0]);
  return units.some((unit) => unit !== row.unit) ? units : [];
}
