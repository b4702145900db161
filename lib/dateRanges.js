import { addDays, addMonths, countDaysBetween, isSameYear } from './dates';

/**
 * Two calendar dates, both inclusive.
 * @typedef {{startDate: string, endDate: string}} DateRange
 */

/** Returns the range of dayCount days that ends on endDate. */
export function getTrailingDays(dayCount, endDate) {
  return { startDate: addDays(endDate, 1 - dayCount), endDate };
}

/** Returns the range of monthCount calendar months that ends on endDate. */
export function getTrailingMonths(monthCount, endDate) {
  return { startDate: addDays(addMonths(endDate, -monthCount), 1), endDate };
}

export function countRangeDays({ startDate, endDate }) {
  return countDaysBetween(startDate, endDate) + 1;
}

/** Returns the range of equal length that ends on the day before range starts. */
export function getPrecedingRange(range) {
  return getTrailingDays(countRangeDays(range), addDays(range.startDate, -1));
}

/** @returns {'endBeforeStart' | 'endInFuture' | null} */
export function findRangeError({ startDate, endDate }, today) {
  if (endDate < startDate) return 'endBeforeStart';
  return endDate > today ? 'endInFuture' : null;
}

/** Formats both dates. The years are omitted if both equal that of the optional date today. */
export function formatRange({ startDate, endDate }, formatter, today) {
  const isCurrentYear = today && isSameYear(startDate, today) && isSameYear(endDate, today);
  const dateStyle = isCurrentYear ? 'dayMonth' : 'medium';
  return [startDate, endDate].map((date) => formatter.formatDate(date, dateStyle)).join(' – ');
}
