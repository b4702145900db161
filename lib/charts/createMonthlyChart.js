import { max } from 'd3-array';
import { createAxisLabel, formatMonthLabel, getMonthStep, isMonthLabeled } from './createDateAxis';
import { createFrame } from './createFrame';
import { createValueAxis, listNumberTicks } from './createValueAxis';
import { createRectanglePath, mergePaths, roundCoordinate } from './paths';

const MAX_BAR_WIDTH = 36;
// In multiples of the font size.
const MONTH_LABEL_EMS = 3.7;
const DIGIT_EMS = 0.7;
const LETTER_EMS = 0.56;

/** A label that is aligned with the right edge extends further left than a centered one. */
function isCoveredBy(label, nextLabel, fontSize) {
  if (nextLabel?.anchor !== 'end') return false;
  const textLength = label.text.length / 2 + nextLabel.text.length;
  return nextLabel.x - label.x < textLength * fontSize * LETTER_EMS;
}

/**
 * Draws one bar per month. A month without a record is labeled with a dash instead of 0.
 * @param {{figure: 'episodeCount' | 'episodeDayCount', months: object[]}} monthlyEpisodes
 * @returns {import('./paths').Chart}
 */
export function createMonthlyChart({ figure, months }, size, { formatter }) {
  const frame = createFrame(size);
  const plotWidth = frame.right - frame.left;
  const monthWidth = plotWidth / months.length;
  const halfBarWidth = Math.min(monthWidth * 0.7, MAX_BAR_WIDTH) / 2;
  const maxCount = max(months, (month) => month[figure]);
  const { getY, gridLines, labels } = createValueAxis(
    listNumberTicks(0, maxCount, formatter, 1),
    frame,
  );
  const bars = months.map((month, index) => ({
    month,
    x: frame.left + (index + 0.5) * monthWidth,
    y: getY(month[figure]),
  }));

  const monthStep = getMonthStep(months.length, plotWidth / (size.fontSize * MONTH_LABEL_EMS));
  const monthLabels = bars
    .filter(({ month }) => isMonthLabeled(month.date, monthStep))
    .map(({ month, x }) =>
      createAxisLabel(frame, x, formatMonthLabel(month.date, monthStep, formatter)),
    )
    .filter((label, index, allLabels) => !isCoveredBy(label, allLabels[index + 1], size.fontSize));
  const hasRoomForCounts = monthWidth >= (String(maxCount).length + 1) * size.fontSize * DIGIT_EMS;
  const countLabels = (hasRoomForCounts ? bars : []).map(({ month, x, y }) => ({
    x: roundCoordinate(x),
    y: roundCoordinate(y - 3),
    anchor: 'middle',
    text: month.hasRecord ? formatter.formatNumber(month[figure]) : '–',
  }));

  return {
    ...size,
    paths: mergePaths({
      grid: gridLines,
      bar: bars
        .filter(({ month }) => month[figure] > 0)
        .map(({ x, y }) =>
          createRectanglePath(x - halfBarWidth, y, x + halfBarWidth, frame.bottom),
        ),
    }),
    labels: [...labels, ...monthLabels, ...countLabels],
  };
}
