import { getDatePart, getTimePart } from '../timestamps';

/** Formats the time of timestamp, with its date unless that is the date of referenceTimestamp. */
export function formatRelativeTime(timestamp, referenceTimestamp, formatter) {
  return getDatePart(timestamp) === getDatePart(referenceTimestamp)
    ? formatter.formatTime(getTimePart(timestamp))
    : formatter.formatTimestamp(timestamp, 'dayMonth');
}
