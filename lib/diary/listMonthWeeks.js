import { addDays, getIsoWeekday, getMonthEnd, listDates } from '../dates';

const DAYS_PER_WEEK = 7;

/**
 * Lists the whole weeks that cover a month, so the first and last can hold neighboring dates.
 * @param {number} firstWeekday 1 for Monday to 7 for Sunday.
 * @returns {string[][]}
 */
export function listMonthWeeks(monthStart, firstWeekday) {
  const leadingDayCount =
    (getIsoWeekday(monthStart) - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return listDates(addDays(monthStart, -leadingDayCount), getMonthEnd(monthStart))
    .filter((date) => getIsoWeekday(date) === firstWeekday)
    .map((weekStart) => listDates(weekStart, addDays(weekStart, DAYS_PER_WEEK - 1)));
}
