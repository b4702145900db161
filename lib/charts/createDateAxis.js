import { range as listIntegers } from 'd3-array';
import { addDays, addMonths, countDaysBetween, getMonthStart } from '../dates';
import { createSegmentPath, roundCoordinate } from './paths';

const MAX_DAYS_FOR_DAY_TICKS = 120;
const MONTH_STEPS = [1, 2, 3, 6, 12, 24, 60, 120, 240, 600];
// The width of a label and its spacing, in multiples of the font size.
const LABEL_SLOT_EMS = 6;
const HALF_LABEL_EMS = 2.4;
const TICK_MARK_LENGTH = 3;

function listDayTicks({ range, dayCount }, maxTickCount, formatter) {
  const tickCount = Math.min(dayCount, maxTickCount >= 7 ? 7 : 3);
  return listIntegers(tickCount).map((tickIndex) => {
    const dayIndex = Math.round((tickIndex * (dayCount - 1)) / Math.max(tickCount - 1, 1));
    return { dayIndex, text: formatter.formatDate(addDays(range.startDate, dayIndex), 'dayMonth') };
  });
}

/** Returns the number of months between two labels, so that at most maxTickCount are shown. */
export function getMonthStep(monthCount, maxTickCount) {
  return MONTH_STEPS.find((step) => monthCount / step <= maxTickCount) ?? monthCount;
}

/** Tells whether the month of date has a label. Labels fall on January where the step allows. */
export function isMonthLabeled(date, monthStep) {
  return (Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7)) - 1) % monthStep === 0;
}

export function formatMonthLabel(date, monthStep, formatter) {
  if (monthStep >= 12) return date.slice(0, 4);
  return formatter.formatDate(date, date.slice(5, 7) === '01' ? 'monthShortYear' : 'monthShort');
}

function listMonthTicks({ range, dayCount }, maxTickCount, formatter) {
  const monthStep = getMonthStep(Math.round(dayCount / 30.4), maxTickCount);
  const ticks = [];
  let date = addMonths(getMonthStart(addDays(range.startDate, -1)), 1);
  for (; date <= range.endDate; date = addMonths(date, 1)) {
    if (!isMonthLabeled(date, monthStep)) continue;
    const text = formatMonthLabel(date, monthStep, formatter);
    ticks.push({ dayIndex: countDaysBetween(range.startDate, date), text });
  }
  return ticks;
}

/** Centers a label under x, or aligns it with the right edge where it would be clipped. */
export function createAxisLabel(frame, x, text) {
  const { width, fontSize } = frame.size;
  return x + fontSize * HALF_LABEL_EMS > width && text.length > 4
    ? { x: width, y: frame.labelBaseline, anchor: 'end', text }
    : { x: roundCoordinate(x), y: frame.labelBaseline, anchor: 'middle', text };
}

/**
 * Gives each day of timeline an equal share of the frame's width. getX returns a day's center.
 * @param {{range: object, dayCount: number}} timeline
 * @param {import('./createFrame').Frame} frame
 */
export function createDateAxis(timeline, frame, formatter) {
  const plotWidth = frame.right - frame.left;
  const dayWidth = plotWidth / timeline.dayCount;
  const getX = (dayIndex) => frame.left + (dayIndex + 0.5) * dayWidth;
  const maxTickCount = Math.floor(plotWidth / (frame.size.fontSize * LABEL_SLOT_EMS));
  const listTicks = timeline.dayCount <= MAX_DAYS_FOR_DAY_TICKS ? listDayTicks : listMonthTicks;
  const ticks = listTicks(timeline, maxTickCount, formatter).map(({ dayIndex, text }) => ({
    x: getX(dayIndex),
    text,
  }));
  return {
    dayWidth,
    getX,
    labels: ticks.map(({ x, text }) => createAxisLabel(frame, x, text)),
    tickMarks: ticks.map(({ x }) =>
      createSegmentPath(x, frame.bottom, x, frame.bottom + TICK_MARK_LENGTH),
    ),
  };
}
