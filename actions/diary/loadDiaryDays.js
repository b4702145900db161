import { extent } from 'd3-array';

import { MAX_DATE } from '../../constants/dates';
import { getLatestEntryRun, listDiaryDates } from '../../db/diaryDays';
import { listEntries } from '../../db/entries';
import { listDrafts } from '../../db/entryDrafts';
import { listEpisodeSpans } from '../../db/findings';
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

/** Loads the daily modules, and a DiaryDay with isEpisodeDay for each of dates, one at least. */
async function loadDays(connection, dates, today) {
  const [startDate, endDate] = extent(dates);
  const range = { startDate, endDate };
  const modules = await listDailyModules(connection);
  const entries = await listEntries(connection, range);
  const drafts = await listDrafts(connection, range);
  const findings = await listEpisodeSpans(connection, range);

  const period = createPeriod({ entries, findings }, range, `${today}T00:00:00Z`);
  const dayStates = listDayStates(period, modules);
  const days = buildDiaryDays(dates, entries, drafts).map((day) => ({
    ...day,
    isEpisodeDay: dayStates[countDaysBetween(startDate, day.date)] === 'episode',
  }));
  return { modules, days };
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
  const { days } = await loadDays(connection, dates, today);
  return days;
}

/** Loads every day of a month, with or without a record, and the daily modules. */
export async function loadCalendarMonth(connection, { monthStart, today }) {
  const dates = listDates(monthStart, getMonthEnd(monthStart));
  return { monthStart, ...(await loadDays(connection, dates, today)) };
}
