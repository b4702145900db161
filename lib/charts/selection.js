import { leastIndex, min } from 'd3-array';
import { createCirclePath, createSegmentPath, mergePaths } from './paths';

/**
 * What a chart needs to map between a position and one of its points.
 * @typedef {object} Plot
 * @property {{dayIndex: number, value: number}[]} points
 * @property {(dayIndex: number) => number} getX
 * @property {(value: number) => number} getY
 * @property {import('./createFrame').Frame} frame
 */

// Days closer together than this cannot be told apart by touch, so y decides between them.
const TOUCH_TOLERANCE = 3;

/** Returns the index of the point that a tap at x and y selects. */
export function findNearestPointIndex({ points, getX, getY }, x, y) {
  const getDistanceX = (point) => Math.abs(getX(point.dayIndex) - x);
  const maxDistanceX = Math.max(min(points, getDistanceX), TOUCH_TOLERANCE);
  return leastIndex(points, (point) =>
    getDistanceX(point) <= maxDistanceX
      ? Math.hypot(getDistanceX(point), getY(point.value) - y)
      : Infinity,
  );
}

/** Returns the paths that highlight the point at pointIndex. */
export function createSelectionPaths({ points, getX, getY, frame }, pointIndex) {
  const x = getX(points[pointIndex].dayIndex);
  return mergePaths({
    cursor: [createSegmentPath(x, frame.top, x, frame.bottom)],
    selectedDot: [createCirclePath(x, getY(points[pointIndex].value), 4)],
  });
}
