import { listRuns } from '../evaluation/dayStates';
import { createRectanglePath, createSegmentPath, createTrianglePath } from './paths';

// A single day of a ten-year range is a tenth of a pixel wide, and would be invisible.
const MIN_RUN_WIDTH = 0.8;

/** Returns the [left, right] spans of the days that have state, merged where they overlap. */
export function listStateSpans(dayStates, state, { getX, dayWidth }) {
  const spans = [];
  for (const { dayIndex, dayCount } of listRuns(dayStates, state)) {
    const left = getX(dayIndex) - dayWidth / 2;
    const right = left + Math.max(dayCount * dayWidth, MIN_RUN_WIDTH);
    const lastSpan = spans[spans.length - 1];
    if (lastSpan && left <= lastSpan[1]) lastSpan[1] = right;
    else spans.push([left, right]);
  }
  return spans;
}

export function listEpisodeShades({ dayStates }, dateAxis, frame) {
  return listStateSpans(dayStates, 'episode', dateAxis).map(([left, right]) =>
    createRectanglePath(left, frame.top, right, frame.bottom),
  );
}

/** Returns the subpaths that mark each day with a medicine change, by role. */
export function createChangeMarks({ medicineChanges }, dateAxis, frame) {
  const positions = [...new Set(medicineChanges.map(({ dayIndex }) => dateAxis.getX(dayIndex)))];
  return {
    changeLine: positions.map((x) => createSegmentPath(x, frame.top, x, frame.bottom)),
    changeMarker: positions.map((x) => createTrianglePath(x, frame.top - 5, -3.5)),
  };
}
