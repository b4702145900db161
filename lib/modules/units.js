import { MODULE_CATALOG } from '../../constants/moduleCatalog';
import { foldText } from '../foldText';

const US_CUSTOMARY_UNITS = ['lb', '°F'];
const US_CUSTOMARY_REGION_CODES = [
  'US',
  'AS',
  'GU',
  'MP',
  'PR',
  'VI',
  'BS',
  'BZ',
  'KY',
  'LR',
  'PW',
];

/** Returns the catalog key of the same measurement in the other unit system, or null. */
export function getSiblingKey(key) {
  return MODULE_CATALOG[key]?.siblingKey ?? null;
}

/** Returns key or its sibling, whichever has the unit of regionCode. */
export function getRegionalKey(key, regionCode) {
  const siblingKey = getSiblingKey(key);
  if (!siblingKey) return key;
  const isCustomaryUnit = US_CUSTOMARY_UNITS.includes(MODULE_CATALOG[key].unit);
  return isCustomaryUnit === US_CUSTOMARY_REGION_CODES.includes(regionCode) ? key : siblingKey;
}

/** Returns the key of the catalog module that measures the same as key in unit, or null. */
export function findKeyForUnit(key, unit) {
  const siblingKey = getSiblingKey(key);
  if (!siblingKey || !unit) return null;
  const hasUnit = (candidateKey) => foldText(MODULE_CATALOG[candidateKey].unit) === foldText(unit);
  return [key, siblingKey].find(hasUnit) ?? null;
}

/** Lists the catalog's units for the measurement of key, which is empty without a sibling. */
export function listCatalogUnits(key) {
  const siblingKey = getSiblingKey(key);
  return siblingKey ? [key, siblingKey].sort().map((unitKey) => MODULE_CATALOG[unitKey].unit) : [];
}
