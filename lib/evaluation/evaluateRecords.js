import { getPrecedingRange } from '../dateRanges';
import { describeModule } from '../modules/describeModule';
import { createPeriod, listEpisodeEvents } from './createPeriod';
import { isEpisodeModule, listDayStates } from './dayStates';
import { listLabSeries } from './listLabSeries';
import { listEpisodeMonths, summarizeEpisodes } from './summarizeEpisodes';
import { listCurrentMedicines, listMedicineChanges } from './summarizeMedicines';
import { summarizeModules } from './summarizeModules';

const MIN_DAYS_FOR_MONTHLY_BARS = 90;

/**
 * @typedef {object} Records
 * @property {import('../dateRanges').DateRange} range
 * @property {object[]} modules Of both scopes, in display order.
 * @property {object[]} entries Oldest first.
 * @property {object[]} findings Oldest first.
 * @property {{entries: object[], findings: object[]}} preceding The records of the preceding
 *   range, with only the properties that its episode figures need.
 * @property {{date: string}[]} drafts
 * @property {object[]} medicines
 * @property {Record<string, number>} doseCounts
 */

/** @typedef {ReturnType<typeof evaluateRecords>} Evaluation */

function evaluatePrecedingPeriod({ preceding, range }, modules, currentTimestamp) {
  const period = createPeriod(preceding, getPrecedingRange(range), currentTimestamp);
  const dayStates = listDayStates(period, modules);
  if (dayStates.every((state) => state === 'unrecorded')) return null;
  return {
    range: period.range,
    recordedDayCount: period.days.length,
    episodes: summarizeEpisodes(period, dayStates, modules),
  };
}

function getMonthlyEpisodes(period, dayStates, episodes) {
  if (period.dayCount < MIN_DAYS_FOR_MONTHLY_BARS || episodes.episodeDayCount === 0) return null;
  return {
    figure: episodes.episodeCount ? 'episodeCount' : 'episodeDayCount',
    months: listEpisodeMonths(period, dayStates),
  };
}

function summarizeEpisodeDetails(period, modules) {
  const records = listEpisodeEvents(period).map(({ dayIndex, finding }) => ({
    dayIndex,
    values: finding.values,
  }));
  const detailModules = modules.filter((module) => module.scope === 'episode');
  return summarizeModules(detailModules, records);
}

function countUnsavedDrafts({ drafts, entries }) {
  const savedDates = new Set(entries.map((entry) => entry.date));
  return drafts.filter(({ date }) => !savedDates.has(date)).length;
}

/**
 * Computes every figure that the Evaluation tab and the report show.
 * @param {Records} records
 */
export function evaluateRecords(records, currentTimestamp, t) {
  const { range, medicines, doseCounts } = records;
  const modules = records.modules.map((module) => describeModule(module, t));
  const period = createPeriod(records, range, currentTimestamp);
  const dayStates = listDayStates(period, modules);
  const episodes = summarizeEpisodes(period, dayStates, modules);
  const preceding = evaluatePrecedingPeriod(records, modules, currentTimestamp);
  const dailyModules = modules.filter((module) => module.scope === 'daily');
  const moduleSummaries = summarizeModules(dailyModules, period.days);
  // Without any of these, "0 episodes" would be a claim about something that is not recorded.
  const tracksEpisodes =
    episodes.episodeDayCount > 0 ||
    preceding?.episodes.episodeDayCount > 0 ||
    moduleSummaries.some(({ module }) => isEpisodeModule(module));

  return {
    range,
    dayCount: period.dayCount,
    isEmpty: moduleSummaries.length === 0 && period.events.length === 0,
    recordedDayCount: period.days.length,
    recordedDayIndexes: period.days.map((day) => day.dayIndex),
    unsavedDraftCount: countUnsavedDrafts(records),
    dayStates,
    episodes: tracksEpisodes ? episodes : null,
    episodeModuleIds: modules.filter(isEpisodeModule).map((module) => module.id),
    preceding,
    monthlyEpisodes: getMonthlyEpisodes(period, dayStates, episodes),
    moduleSummaries,
    detailSummaries: summarizeEpisodeDetails(period, modules),
    labSeries: listLabSeries(period),
    currentMedicines: listCurrentMedicines(medicines, doseCounts, range.endDate),
    medicineChanges: listMedicineChanges(medicines, range),
    findings: period.events.map((event) => event.finding).reverse(),
    notes: period.days
      .filter((day) => day.note !== '')
      .map(({ dayIndex, note }) => ({ dayIndex, value: note })),
  };
}
