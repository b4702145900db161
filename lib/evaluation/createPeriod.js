import { countRangeDays } from '../dateRanges';
import { toDayNumber } from '../dates';
import { getDatePart } from '../timestamps';

/**
 * The records of one range, with each date converted once to a day index: the number of days
 * since range.startDate.
 * @typedef {object} Period
 * @property {import('../dateRanges').DateRange} range
 * @property {number} dayCount
 * @property {{dayIndex: number, values: object, note: string}[]} days One per saved entry.
 * @property {{dayIndex: number, lastDayIndex: number, finding: object}[]} events One per finding
 *   that touches the range. Its indexes can lie outside the range.
 */

function getLastDate(finding, today) {
  return finding.isOngoing ? today : getDatePart(finding.endAt ?? finding.startAt);
}

function isFutureVisit(finding, currentTimestamp) {
  return finding.type === 'visit' && Date.parse(finding.startAt) > Date.parse(currentTimestamp);
}

/**
 * Selects the records that belong to range. They keep the order of entries and findings.
 * @returns {Period}
 */
export function createPeriod({ entries, findings }, range, currentTimestamp) {
  const firstDayNumber = toDayNumber(range.startDate);
  const getDayIndex = (date) => toDayNumber(date) - firstDayNumber;

  const days = entries
    .filter(({ date }) => date >= range.startDate && date <= range.endDate)
    .map(({ date, values, note }) => ({ dayIndex: getDayIndex(date), values, note }));

  const events = [];
  for (const finding of findings) {
    const firstDate = getDatePart(finding.startAt);
    if (firstDate > range.endDate || isFutureVisit(finding, currentTimestamp)) continue;
    // After westward travel, the local date of the end can precede that of the start.
    const lastDate = getLastDate(finding, getDatePart(currentTimestamp));
    const dayIndex = getDayIndex(firstDate);
    const lastDayIndex = lastDate > firstDate ? getDayIndex(lastDate) : dayIndex;
    if (lastDayIndex >= 0) events.push({ dayIndex, lastDayIndex, finding });
  }

  return { range, dayCount: countRangeDays(range), days, events };
}

/** Lists the events of the episodes that start in period. */
export function listEpisodeEvents(period) {
  return period.events.filter(
    ({ dayIndex, finding }) => finding.type === 'episode' && dayIndex >= 0,
  );
}
