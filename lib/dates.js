import { MILLISECONDS_PER_DAY } from '../constants/dates';

// Calendar dates are YYYY-MM-DD strings. The arithmetic is in UTC, which has no DST, and avoids
// Date's local accessors, because Hermes keeps the previous time zone until the app restarts.

/** Returns the number of days since 1970-01-01. */
export function toDayNumber(date) {
  return Date.parse(date) / MILLISECONDS_PER_DAY;
}

function fromDayNumber(dayNumber) {
  return new Date(dayNumber * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

export function addDays(date, dayCount) {
  return fromDayNumber(toDayNumber(date) + dayCount);
}

/** Returns endDate minus startDate in days: 0 for equal dates, negative for an earlier endDate. */
export function countDaysBetween(startDate, endDate) {
  return toDayNumber(endDate) - toDayNumber(startDate);
}

/** Lists the dates from startDate to endDate, both inclusive. */
export function listDates(startDate, endDate) {
  const firstDayNumber = toDayNumber(startDate);
  return Array.from({ length: countDaysBetween(startDate, endDate) + 1 }, (_, index) =>
    fromDayNumber(firstDayNumber + index),
  );
}

/** Returns 1 for Monday to 7 for Sunday. */
export function getIsoWeekday(date) {
  return new Date(date).getUTCDay() || 7;
}

export function getMonthStart(date) {
  return `${date.slice(0, 7)}-01`;
}

export function getMonthEnd(date) {
  return addDays(addMonths(getMonthStart(date), 1), -1);
}

/** Adds calendar months, and clamps the day to the length of the resulting month. */
export function addMonths(date, monthCount) {
  const [year, month, day] = date.split('-').map(Number);
  const unclampedTime = Date.UTC(year, month - 1 + monthCount, day);
  const monthEndTime = Date.UTC(year, month + monthCount, 0);
  return fromDayNumber(Math.min(unclampedTime, monthEndTime) / MILLISECONDS_PER_DAY);
}

export function isSameYear(firstDate, secondDate) {
  return firstDate.slice(0, 4) === secondDate.slice(0, 4);
}
