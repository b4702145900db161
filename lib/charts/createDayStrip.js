import { createChangeMarks, listStateSpans } from './annotations';
import { createDateAxis } from './createDateAxis';
import { createFrame } from './createFrame';
import { createRectanglePath, createSegmentPath, mergePaths } from './paths';

const MIN_DAY_WIDTH_FOR_CELLS = 3;
const FREE_DAY_HEIGHT_RATIO = 0.35;

function listCellSpans(dayStates, state, { getX, dayWidth }) {
  const halfWidth = (dayWidth - Math.min(dayWidth / 4, 2)) / 2;
  return dayStates.flatMap((dayState, dayIndex) =>
    dayState === state ? [[getX(dayIndex) - halfWidth, getX(dayIndex) + halfWidth]] : [],
  );
}

/**
 * Draws an episode day as a tall bar, a free day as a short bar and an unrecorded day as a gap,
 * so that the strip needs no color.
 * @returns {import('./paths').Chart}
 */
export function createDayStrip(timeline, size, { formatter }) {
  const frame = createFrame(size);
  const dateAxis = createDateAxis(timeline, frame, formatter);
  const listSpans = dateAxis.dayWidth >= MIN_DAY_WIDTH_FOR_CELLS ? listCellSpans : listStateSpans;
  const drawDays = (state, top) =>
    listSpans(timeline.dayStates, state, dateAxis).map(([left, right]) =>
      createRectanglePath(left, top, right, frame.bottom),
    );
  const freeDayTop = frame.bottom - (frame.bottom - frame.top) * FREE_DAY_HEIGHT_RATIO;

  return {
    ...size,
    paths: mergePaths({
      baseline: [
        createSegmentPath(frame.left, frame.bottom - 0.5, frame.right, frame.bottom - 0.5),
      ],
      tickMark: dateAxis.tickMarks,
      freeDay: drawDays('free', freeDayTop),
      episodeDay: drawDays('episode', frame.top),
      changeMarker: createChangeMarks(timeline, dateAxis, frame).changeMarker,
    }),
    labels: dateAxis.labels,
  };
}
