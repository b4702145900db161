import { extent } from 'd3-array';
import { isOutOfRange } from '../evaluation/listLabSeries';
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

/** Ranges differ between laboratories, so each extends only halfway to the neighboring values. */
function listReferenceBands({ points, getX, getY, frame }) {
  const getBorderX = (first, second) => getX((first.dayIndex + second.dayIndex) / 2);
  return points.flatMap((point, index) => {
    if (point.refLow === null && point.refHigh === null) return [];
    return createRectanglePath(
      index === 0 ? frame.left : getBorderX(points[index - 1], point),
      point.refHigh === null ? frame.top : getY(point.refHigh),
      index === points.length - 1 ? frame.right : getBorderX(point, points[index + 1]),
      point.refLow === null ? frame.bottom : getY(point.refLow),
    );
  });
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
  const [min, max] = extent(points.flatMap((point) => [point.value, point.refLow, point.refHigh]));
  const valueAxis = createValueAxis(listNumberTicks(min, max, formatter), frame);
  const plot = { points, getX: dateAxis.getX, getY: valueAxis.getY, frame };
  const vertices = points.map(({ dayIndex, value }) => [plot.getX(dayIndex), plot.getY(value)]);

  return {
    ...size,
    paths: mergePaths({
      referenceBand: listReferenceBands(plot),
      episodeShade: listEpisodeShades(timeline, dateAxis, frame),
      grid: valueAxis.gridLines,
      ...createChangeMarks(timeline, dateAxis, frame),
      line: points.length > 1 ? [createLinePath(vertices)] : [],
      ...drawMarkers(plot),
    }),
    labels: [...valueAxis.labels, ...dateAxis.labels],
    plot,
  };
}
