import { ticks, tickStep } from 'd3-array';
import { scaleLinear } from 'd3-scale';

import { MINUTES_PER_HOUR } from '../../constants/dates';
import { toClockTime } from '../timestamps';
import { createSegmentPath, roundCoordinate } from './paths';

const TICK_COUNT = 3;
const MAX_LABEL_LENGTH = 5;

/** @typedef {{value: number, text: string}} Tick */

/** Lists round values, of which the first is at most min and the last at least max. */
export function listRoundValues(min, max, minStep = 0) {
  const padding = min === max ? Math.max(Math.abs(min) * 0.05, minStep || 1) : 0;
  const low = min >= 0 ? Math.max(min - padding, 0) : min - padding;
  const high = max + padding;
  const step = Math.max(tickStep(low, high, TICK_COUNT), minStep);
  const [firstMultiple, lastMultiple] = [Math.floor(low / step), Math.ceil(high / step)];
  // ticks() returns exact decimals where a multiple of step has a binary rounding error.
  const margin = step / 1000;
  return ticks(
    firstMultiple * step - margin,
    lastMultiple * step + margin,
    lastMultiple - firstMultiple,
  );
}

function getMagnitudeUnit(magnitude) {
  if (magnitude >= 1e6) return { divisor: 1e6, suffix: 'M' };
  if (magnitude >= 1e5) return { divisor: 1e3, suffix: 'k' };
  return { divisor: 1, suffix: '' };
}

/** @returns {Tick[]} */
export function listNumberTicks(min, max, formatter, minStep) {
  const values = listRoundValues(min, max, minStep);
  // The axis has room for five characters.
  const magnitude = Math.max(...values.map(Math.abs));
  const { divisor, suffix } = getMagnitudeUnit(magnitude);
  return values.map((value) => ({
    value,
    text: `${formatter.formatNumber(value / divisor, 6)}${suffix}`,
  }));
}

/** @returns {Tick[]} The ticks are in whole hours, or in minutes for short durations. */
export function listDurationTicks(maxMinutes, { t, formatter }) {
  const [unitMinutes, unit] = maxMinutes >= 100 ? [MINUTES_PER_HOUR, 'hours'] : [1, 'minutes'];
  return listRoundValues(0, maxMinutes / unitMinutes, 1).map((value) => {
    const number = formatter.formatNumber(value);
    const text = t(`evaluation.axis.${unit}`, { value: number });
    // The tick at 0 always fits, so the axis still names its unit.
    return { value: value * unitMinutes, text: text.length > MAX_LABEL_LENGTH ? number : text };
  });
}

/** @returns {Tick[]} */
export function listClockTicks() {
  return [0, 6, 12, 18, 24].map((hour) => ({
    value: hour * MINUTES_PER_HOUR,
    text: hour === 24 ? '24:00' : toClockTime(hour * MINUTES_PER_HOUR),
  }));
}

/** Maps the values from the first to the last of valueTicks to the height of frame. */
export function createValueAxis(valueTicks, frame) {
  const domain = [valueTicks[0].value, valueTicks[valueTicks.length - 1].value];
  const getY = scaleLinear(domain, [frame.bottom, frame.top]);
  return {
    getY,
    gridLines: valueTicks.map(({ value }) =>
      createSegmentPath(frame.left, getY(value), frame.right, getY(value)),
    ),
    labels: valueTicks.map(({ value, text }) => ({
      x: frame.left - 5,
      y: roundCoordinate(getY(value) + frame.size.fontSize * 0.35),
      anchor: 'end',
      text,
    })),
  };
}
