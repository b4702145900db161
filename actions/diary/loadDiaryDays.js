import { extent } from 'd3-array';

import { MAX_DATE } from '../../constants/dates';
import { MODULE_CATALOG } from '../../constants/moduleCatalog';
import { getLatestEntryRun, listDiaryDates } from '../../db/diaryDays';
import { listEntries } from '../../db/entries';
import { listDrafts } from '../../db/entryDrafts';
import { listFindingsInRange } from '../../db/findings';
import { listModules } from '../../db/modules';
import { listOrderedModules } from '../../db/templates';
import { getTrailingDays } from '../../lib/dateRanges';
import { countDaysBetween, getMonthEnd, listDates } from '../../lib/dates';
import { calculateStreak } from '../../lib/diary/calculateStreak';
import { buildDiaryDays } from '../../lib/diary/diaryDays';
import { createPeriod } from '../../lib/evaluation/createPeriod';
import { listDayStates } from '../../lib/evaluation/dayStates';

const WEEK_STRIP_DAY_COUNT = 7;

/** Lists the current template's modules in its order, then the archived daily modules. */
async function listDailyModules(connection) {
  const modules = await listOrderedModules(connection);
  return modules.filter((module) => module.scope === 'daily');
}

/** Returns a DiaryDay with isEpisodeDay for each of dates, which must not be empty. */
async function listDays(connection, dates, modules, today) {
  const [startDate, endDate] = extent(dates);
  const range = { startDate, endDate };
  const entries = await listEntries(connection, range);
  const drafts = await listDrafts(connection, range);
  const findings = await listFindingsInRange(connection, range);

  const period = createPeriod({ entries, findings }, range, `${today}T00:00:00Z`);
  const catalogModules = modules.map((module) => ({ ...MODULE_CATALOG[module.key], ...module }));
  const dayStates = listDayStates(period, catalogModules);

  return buildDiaryDays(dates, entries, drafts).map((day) => ({
    ...day,
    isEpisodeDay: dayStates[countDaysBetween(startDate, day.date)] === 'episode',
  }));
}

/** Loads the seven days that end today, the streak and the daily modules. */
export async function loadHomeSummary(connection, { today }) {
  const range = getTrailingDays(WEEK_STRIP_DAY_COUNT, today);
  const entries = await listEntries(connection, range);
  const drafts = await listDrafts(connection, range);
  return {
    week: buildDiaryDays(listDates(range.startDate, today), entries, drafts),
    streak: calculateStreak(await getLatestEntryRun(connection, today), today),
    modules: await listDailyModules(connection),
  };
}

/** Loads up to limit days that have an entry or a draft, newest first, following the day after. */
export async function loadHistoryPage(connection, { today, after, limit }) {
  // There is no upper bound: after westward travel an entry can be later than today.
  const dates = await listDiaryDates(connection, { beforeDate: after?.date ?? MAX_DATE, limit });
  if (dates.length === 0) return [];
  return listDays(connection, dates, await listModules(connection), today);
}

/** Loads every day of a month, with or without a record, and the daily modules. */
export async function loadCalendarMonth(connection, { monthStart, today }) {
  const modules = await listDailyModules(connection);
  const dates = listDates(monthStart, getMonthEnd(monthStart));
  return { monthStart, modules, days: await listDays(connection, dates, modules, today) };
}
