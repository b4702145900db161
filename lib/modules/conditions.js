import { GENERAL_STARTER_SET, STARTER_SETS } from '../../constants/starterSets';
import { getRegionalKey, getSiblingKey } from './units';

function getStarterSet(conditionCode) {
  return STARTER_SETS[conditionCode] ?? GENERAL_STARTER_SET;
}

/** Returns the condition's display name, or null when the choice was skipped. */
export function getConditionLabel({ conditionCode, conditionLabel }, t) {
  if (conditionLabel) return conditionLabel;
  return conditionCode ? t(`catalog.conditions.${conditionCode}`) : null;
}

/** Returns the condition's word for an episode, such as "Seizure". */
export function getEpisodeName({ conditionCode }, t) {
  return t(`catalog.episodeNames.${getStarterSet(conditionCode).episodeName}`);
}

/** Returns the starter set's keys in the region's units, less those active in either unit. */
export function listMissingStarterKeys({ conditionCode, scope, regionCode, activeKeys }) {
  return getStarterSet(conditionCode)
    .moduleKeys[scope].filter(
      (key) => !activeKeys.includes(key) && !activeKeys.includes(getSiblingKey(key)),
    )
    .map((key) => getRegionalKey(key, regionCode));
}
