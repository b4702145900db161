import { groups, sort } from 'd3-array';

import { getLabFlag, isOutOfRange } from '../labs/getLabFlag';
import { getLabSeriesKey } from '../labs/labCodes';
import { getDatePart } from '../timestamps';

/**
 * A lab value with its date and flag.
 * @typedef {object} LabPoint
 * @property {string} date
 * @property {number} dayIndex
 * @property {'above' | 'below' | 'inside' | null} flag
 */

/**
 * The values of one analyte in one unit.
 * @typedef {object} LabSeries
 * @property {string} key
 * @property {string} name The latest spelling.
 * @property {string} unit
 * @property {LabPoint[]} points Oldest first.
 * @property {LabPoint} latest
 * @property {number} flaggedCount
 */

// Unicode folding dominates the cost of a lab value, and a diary has few distinct spellings.
function createCachedKeyGetter() {
  const keysBySpelling = new Map();
  return (labValue) => {
    const spelling = `${labValue.name}\n${labValue.unit}`;
    if (!keysBySpelling.has(spelling)) keysBySpelling.set(spelling, getLabSeriesKey(labValue));
    return keysBySpelling.get(spelling);
  };
}

function toLabSeries([key, points]) {
  const latest = points[points.length - 1];
  const flaggedCount = points.filter(isOutOfRange).length;
  return { key, name: latest.name.trim(), unit: latest.unit, points, latest, flaggedCount };
}

/**
 * Lists the series of the findings that start in period: first those whose latest value is out
 * of range, then the most recently measured.
 * @returns {LabSeries[]}
 */
export function listLabSeries(period) {
  const points = [];
  for (const { dayIndex, finding } of period.events) {
    if (dayIndex < 0) continue;
    for (const labValue of finding.labValues) {
      const date = getDatePart(finding.startAt);
      points.push({ ...labValue, date, dayIndex, flag: getLabFlag(labValue) });
    }
  }
  return sort(
    groups(points, createCachedKeyGetter()).map(toLabSeries),
    ({ latest }) => (isOutOfRange(latest) ? 0 : 1),
    ({ latest }) => -latest.dayIndex,
  );
}

/**
 * Adds to each series the value before its latest one, or null.
 * @param {object[]} earlierLabValues Dated lab values from before the period, oldest first.
 */
export function addPreviousLabValues(labSeries, earlierLabValues) {
  const getKey = createCachedKeyGetter();
  const earlierByKey = new Map(earlierLabValues.map((labValue) => [getKey(labValue), labValue]));
  return labSeries.map((series) => {
    const previous = series.points[series.points.length - 2] ?? earlierByKey.get(series.key);
    return { ...series, previous: previous ? { ...previous, flag: getLabFlag(previous) } : null };
  });
}
