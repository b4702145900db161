import { countDaysBetween, isSameYear } from '../dates';

const RELATIVE_DAY_KEYS = ['common.today', 'common.yesterday'];

function getRelativeName(date, today, t) {
  const key = RELATIVE_DAY_KEYS[countDaysBetween(date, today)];
  return key && t(key);
}

/** Returns "Today", "Yesterday" or the weekday. */
export function formatDayName(date, today, { t, formatter }) {
  return getRelativeName(date, today, t) ?? formatter.formatDate(date, 'weekday');
}

/** Returns "Today, 14 Jan", "Tue, 12 Jan" or, in another year, "30 Dec 2026". */
export function formatShortDay(date, today, { t, formatter }) {
  const relativeName = getRelativeName(date, today, t);
  if (!relativeName && !isSameYear(date, today)) return formatter.formatDate(date, 'medium');
  const name = relativeName ?? formatter.formatDate(date, 'weekdayShort');
  return `${name}, ${formatter.formatDate(date, 'dayMonth')}`;
}

export function getDayOfMonth(date) {
  return Number(date.slice(8));
}
