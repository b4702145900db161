import { MILLISECONDS_PER_DAY, MILLISECONDS_PER_SECOND } from '../constants/dates';

// A timestamp is ISO 8601 local time with its UTC offset, such as 2027-01-14T06:40:00+01:00.

const MILLISECONDS_PER_MINUTE = 60_000;

// Constructing an Intl.DateTimeFormat costs about 100 times as much as using one.
const formatsByTimeZone = new Map();

function getZoneFormat(timeZone) {
  if (!formatsByTimeZone.has(timeZone)) {
    const options = {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    };
    formatsByTimeZone.set(timeZone, new Intl.DateTimeFormat('en-US', options));
  }
  return formatsByTimeZone.get(timeZone);
}

function getOffsetMinutes(epochMilliseconds, timeZone) {
  const text = getZoneFormat(timeZone).format(epochMilliseconds);
  const [month, day, year, hour, minute] = text.match(/\d+/g).map(Number);
  // For h23, Hermes on Android requests the 1-24 hour field, in which midnight can be 24.
  const localMinutes = Date.UTC(year, month - 1, day, hour % 24, minute) / MILLISECONDS_PER_MINUTE;
  return localMinutes - Math.floor(epochMilliseconds / MILLISECONDS_PER_MINUTE);
}

/** Formats minutes since midnight as HH:mm. */
export function toClockTime(minuteCount) {
  return new Date(minuteCount * MILLISECONDS_PER_MINUTE).toISOString().slice(11, 16);
}

/** @param {Date | number} instant */
export function toTimestamp(instant, timeZone) {
  const epochMilliseconds = Number(instant);
  const offsetMinutes = getOffsetMinutes(epochMilliseconds, timeZone);
  const localTime = new Date(epochMilliseconds + offsetMinutes * MILLISECONDS_PER_MINUTE);
  const offsetSign = offsetMinutes < 0 ? '-' : '+';
  return `${localTime.toISOString().slice(0, 19)}${offsetSign}${toClockTime(Math.abs(offsetMinutes))}`;
}

/**
 * Returns the timestamp of a local date and HH:mm time in timeZone. A time that DST repeats
 * resolves to its first occurrence, and a time that DST skips moves forward by the gap.
 */
export function createTimestamp(date, time, timeZone) {
  const localMilliseconds = Date.parse(`${date}T${time}:00Z`);
  const [withEarlierOffset, withLaterOffset] = [-1, 1].map((dayCount) => {
    const probeMilliseconds = localMilliseconds + dayCount * MILLISECONDS_PER_DAY;
    const offsetMinutes = getOffsetMinutes(probeMilliseconds, timeZone);
    return toTimestamp(localMilliseconds - offsetMinutes * MILLISECONDS_PER_MINUTE, timeZone);
  });
  const exactMatch = [withEarlierOffset, withLaterOffset].find((timestamp) =>
    timestamp.startsWith(`${date}T${time}`),
  );
  return exactMatch ?? withEarlierOffset;
}

/** Returns the local date at which timestamp was recorded. */
export function getDatePart(timestamp) {
  return timestamp.slice(0, 10);
}

/** Returns the local HH:mm time at which timestamp was recorded. */
export function getTimePart(timestamp) {
  return timestamp.slice(11, 16);
}

export function countSecondsBetween(startTimestamp, endTimestamp) {
  return (Date.parse(endTimestamp) - Date.parse(startTimestamp)) / MILLISECONDS_PER_SECOND;
}

/** Returns the elapsed minutes, with a fraction for the seconds. */
export function countMinutesBetween(startTimestamp, endTimestamp) {
  return countSecondsBetween(startTimestamp, endTimestamp) / 60;
}

/** @param {{getNow: () => Date, getTimeZone: () => string}} clock */
export function getCurrentTimestamp(clock) {
  return toTimestamp(clock.getNow(), clock.getTimeZone());
}

export function getToday(clock) {
  return getDatePart(getCurrentTimestamp(clock));
}
