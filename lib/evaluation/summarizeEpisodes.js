import { max, median, rollup, sum } from 'd3-array';

import { addMonths, countDaysBetween, getMonthStart } from '../dates';
import { countEpisodes } from '../episodes/episodeRules';
import { countMinutesBetween, getDatePart } from '../timestamps';
import { listEpisodeEvents } from './createPeriod';
import { countDays, listRuns } from './dayStates';

/**
 * A figure is null when the records do not determine it.
 * @typedef {object} EpisodeSummary
 * @property {number | null} episodeCount
 * @property {number | null} treatedCount
 * @property {number | null} medianDuration In minutes.
 * @property {number | null} longestDuration In minutes.
 * @property {number | null} episodeDayCount
 * @property {number | null} freeDayCount
 * @property {number | null} longestFreeRun In days.
 * @property {{module: object, total: number | null}[]} tallies One per daily episode tally.
 */

function listStartedEpisodes(period) {
  return listEpisodeEvents(period).map(({ finding }) => finding);
}

function sumTally(period, module) {
  const tallies = period.days.map(({ values }) => values[module.id]);
  return tallies.some((tally) => tally !== undefined) ? sum(tallies) : null;
}

/** @returns {EpisodeSummary} */
export function summarizeEpisodes(period, dayStates, modules) {
  const episodes = listStartedEpisodes(period);
  const episodeDayCount = countDays(dayStates, 'episode');
  // Answers in daily entries mark days, but do not say how many episodes these days belong to.
  const isCountKnown =
    episodeDayCount === 0 || period.events.some(({ finding }) => finding.type === 'episode');
  const durations = episodes
    .filter((episode) => episode.endAt !== null)
    .map((episode) => countMinutesBetween(episode.startAt, episode.endAt));

  return {
    episodeCount: isCountKnown ? countEpisodes(episodes) : null,
    treatedCount:
      episodes.length > 0 ? countEpisodes(episodes.filter(({ doseCount }) => doseCount > 0)) : null,
    medianDuration: median(durations) ?? null,
    longestDuration: max(durations) ?? null,
    episodeDayCount,
    freeDayCount: countDays(dayStates, 'free'),
    longestFreeRun: max(listRuns(dayStates, 'free'), (run) => run.dayCount) ?? 0,
    tallies: modules
      .filter((module) => module.isEpisodeTally)
      .map((module) => ({ module, total: sumTally(period, module) })),
  };
}

/**
 * Lists the calendar months that period touches. The first and the last can be partial.
 * @returns {{date: string, episodeCount: number, episodeDayCount: number, hasRecord: boolean}[]}
 */
export function listEpisodeMonths(period, dayStates) {
  const { startDate, endDate } = period.range;
  const countsByMonth = rollup(listStartedEpisodes(period), countEpisodes, (episode) =>
    getMonthStart(getDatePart(episode.startAt)),
  );

  const months = [];
  for (let date = getMonthStart(startDate); date <= endDate; date = addMonths(date, 1)) {
    const monthStates = dayStates.slice(
      Math.max(countDaysBetween(startDate, date), 0),
      countDaysBetween(startDate, addMonths(date, 1)),
    );
    months.push({
      date,
      episodeCount: countsByMonth.get(date) ?? 0,
      episodeDayCount: countDays(monthStates, 'episode'),
      hasRecord: monthStates.some((state) => state !== 'unrecorded'),
    });
  }
  return months;
}
