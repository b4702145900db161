import { MODULE_CATALOG } from '../../constants/moduleCatalog';

/** @typedef {'episode' | 'free' | 'unrecorded'} DayState */

/** The modules whose answer can make a day an episode day. */
export const EPISODE_MODULE_KEYS = Object.keys(MODULE_CATALOG).filter(
  (key) => key === 'episode' || MODULE_CATALOG[key].isEpisodeTally,
);

export function isEpisodeModule(module) {
  return EPISODE_MODULE_KEYS.includes(module.key);
}

/**
 * Returns the state of each day of period, by day index.
 * @param {import('./createPeriod').Period} period
 * @returns {DayState[]}
 */
export function listDayStates(period, modules) {
  const episodeModules = modules.filter(isEpisodeModule);
  const dayStates = new Array(period.dayCount).fill('unrecorded');

  for (const { dayIndex, values } of period.days) {
    const hasEpisode = episodeModules.some(({ id }) => values[id] === true || values[id] > 0);
    dayStates[dayIndex] = hasEpisode ? 'episode' : 'free';
  }
  for (const { dayIndex, lastDayIndex, finding } of period.events) {
    if (finding.type !== 'episode') continue;
    dayStates.fill('episode', Math.max(dayIndex, 0), lastDayIndex + 1);
  }
  return dayStates;
}

export function countDays(dayStates, state) {
  return dayStates.filter((dayState) => dayState === state).length;
}

/**
 * Lists the maximal runs of consecutive days that have state.
 * @returns {{dayIndex: number, dayCount: number}[]}
 */
export function listRuns(dayStates, state) {
  const runs = [];
  dayStates.forEach((dayState, dayIndex) => {
    if (dayState !== state) return;
    if (dayStates[dayIndex - 1] === state) runs[runs.length - 1].dayCount += 1;
    else runs.push({ dayIndex, dayCount: 1 });
  });
  return runs;
}
