import { extent } from 'd3-array';

import { isOutOfRange } from '../labs/getLabFlag';
import { createChangeMarks, listEpisodeShades } from './annotations';
import { createDateAxis } from './createDateAxis';
import { createFrame } from './createFrame';
import { createValueAxis, listNumberTicks } from './createValueAxis';
import {
  createCirclePath,
  createLinePath,
  createRectanglePath,
  createTrianglePath,
  mergePaths,
} from './paths';

const MAX_POINTS_FOR_LARGE_MARKERS = 40;

/** Ranges differ between laboratories, so a band ends halfway to a value with another range. */
function listReferenceBands({ points, getX, getY, frame }) {
  const bands = [];
  let left = frame.left;
  points.forEach(({ dayIndex, refLow, refHigh }, index) => {
    const next = points[index + 1];
    if (next?.refLow === refLow && next.refHigh === refHigh) return;
    const right = next ? getX((dayIndex + next.dayIndex) / 2) : frame.right;
    if (refLow !== null || refHigh !== null) {
      const top = refHigh === null ? frame.top : getY(refHigh);
      bands.push(
        createRectanglePath(left, top, right, refLow === null ? frame.bottom : getY(refLow)),
      );
    }
    left = right;
  });
  return bands;
}

/** A range that has only an upper bound is drawn from 0. */
function listExtremes({ value, refLow, refHigh }) {
  return [value, refHigh, refLow === null && refHigh !== null ? 0 : refLow];
}

function drawMarkers({ points, getX, getY }) {
  const radius = points.length <= MAX_POINTS_FOR_LARGE_MARKERS ? 3 : 1.5;
  const markers = { dot: [], hollowDot: [], flagMarker: [] };
  for (const point of points) {
    const [x, y] = [getX(point.dayIndex), getY(point.value)];
    if (isOutOfRange(point)) {
      const direction = point.flag === 'above' ? 1 : -1;
      markers.flagMarker.push(createTrianglePath(x, y, direction * (radius + 2)));
    } else {
      markers[point.comparator ? 'hollowDot' : 'dot'].push(createCirclePath(x, y, radius));
    }
  }
  return markers;
}

/**
 * Draws a lab series over its entered reference ranges. A value outside its range is a triangle
 * that points away from the range, and any other value with a comparator is a hollow dot.
 * @param {import('../evaluation/listLabSeries').LabSeries} series
 * @returns {import('./paths').Chart & {plot: import('./selection').Plot}}
 */
export function createLabChart({ points }, timeline, size, { formatter }) {
  const frame = createFrame(size);
  const dateAxis = createDateAxis(timeline, frame, formatter);
  const [min, max] = extent(points.flatMap(listExtremes));
  const valueAxis = createValueAxis(listNumberTicks(min, max, formatter), frame);
  const plot = { points, getX: dateAxis.getX, getY: valueAxis.getY, frame };
  const vertices = points.map(({ dayIndex, value }) => [plot.getX(dayIndex), plot.getY(value)]);

  return {
    ...size,
    paths: mergePaths({
      referenceBand: listReferenceBands(plot),
      episodeShade: listEpisodeShades(timeline, dateAxis, frame),
      grid: valueAxis.gridLines,
      tickMark: dateAxis.tickMarks,
      ...createChangeMarks(timeline, dateAxis, frame),
      line: points.length > 1 ? [createLinePath(vertices)] : [],
      ...drawMarkers(plot),
    }),
    labels: [...valueAxis.labels, ...dateAxis.labels],
    plot,
  };
}
