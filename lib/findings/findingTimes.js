import { MILLISECONDS_PER_SECOND } from '../../constants/dates';
import { createTimestamp, getDatePart, getTimePart, toTimestamp } from '../timestamps';

const SECONDS_INDEX = 17;
const OFFSET_INDEX = 19;

function isInTimeZone(timestamp, timeZone) {
  return toTimestamp(Date.parse(timestamp), timeZone) === timestamp;
}

export function truncateToMinute(timestamp) {
  return `${timestamp.slice(0, SECONDS_INDEX)}00${timestamp.slice(OFFSET_INDEX)}`;
}

/** Adds elapsed seconds. A timestamp from another time zone than timeZone keeps its offset. */
export function addSeconds(timestamp, secondCount, timeZone) {
  const milliseconds = secondCount * MILLISECONDS_PER_SECOND;
  if (isInTimeZone(timestamp, timeZone)) {
    return toTimestamp(Date.parse(timestamp) + milliseconds, timeZone);
  }
  const localTime = new Date(Date.parse(`${timestamp.slice(0, OFFSET_INDEX)}Z`) + milliseconds);
  return localTime.toISOString().slice(0, OFFSET_INDEX) + timestamp.slice(OFFSET_INDEX);
}

/**
 * Replaces the local date or HH:mm time of timestamp. The seconds stay unless the time changes.
 * A timestamp from another time zone than timeZone keeps its offset, since the editor shows it
 * as it was recorded.
 * @param {{date?: string, time?: string}} changes
 */
export function changeTimestamp(timestamp, changes, timeZone) {
  const { date = getDatePart(timestamp), time = getTimePart(timestamp) } = changes;
  const isSameTime = time === getTimePart(timestamp);
  if (isSameTime && date === getDatePart(timestamp)) return timestamp;

  const startOfMinute = isInTimeZone(timestamp, timeZone)
    ? createTimestamp(date, time, timeZone)
    : `${date}T${time}:00${timestamp.slice(OFFSET_INDEX)}`;
  const secondCount = isSameTime ? Number(timestamp.slice(SECONDS_INDEX, OFFSET_INDEX)) : 0;
  return addSeconds(startOfMinute, secondCount, timeZone);
}

/** Splits a whole number of seconds into hours, minutes and seconds. */
export function splitSeconds(secondCount) {
  return {
    hours: Math.floor(secondCount / 3600),
    minutes: Math.floor(secondCount / 60) % 60,
    seconds: secondCount % 60,
  };
}
