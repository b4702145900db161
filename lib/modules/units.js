import { MODULE_CATALOG } from '../../constants/moduleCatalog';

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
