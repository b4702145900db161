import { rollup } from 'd3-array';

import { createChangeMarks, listEpisodeShades } from './annotations';
import { createDateAxis } from './createDateAxis';
import { createFrame } from './createFrame';
import {
  createValueAxis,
  listClockTicks,
  listDurationTicks,
  listNumberTicks,
} from './createValueAxis';
import { createCirclePath, createLinePath, createRectanglePath, mergePaths } from './paths';
import { reduceToBuckets } from './reduceToBuckets';

const MIN_DAY_WIDTH = 1.25;
const MIN_BUCKET_WIDTH = 5;
const MIN_DAY_WIDTH_FOR_DOTS = 6;
const MIN_STEP_FOR_THICK_LINE = 3;
const DOT_RADIUS = 2.25;

function listValueTicks({ module, min, max }, { t, formatter }) {
  switch (module.fieldType) {
    case 'scale':
      return [0, 5, 10].map((value) => ({ value, text: formatter.formatNumber(value) }));
    case 'duration':
      return listDurationTicks(max, { t, formatter });
    case 'time':
      return listClockTicks();
    default:
      return module.isInteger
        ? listNumberTicks(Math.min(min, 0), max, formatter, 1)
        : listNumberTicks(min, max, formatter);
  }
}

function toMinutePoint({ dayIndex, value }) {
  const [hour, minute] = value.split(':').map(Number);
  return { dayIndex, value: hour * 60 + minute };
}

/** Times of day are not joined or averaged: 23:50 and 00:10 are 20 minutes apart. */
function drawTimes({ points, getX, getY }, dayWidth) {
  const radius = dayWidth >= MIN_DAY_WIDTH_FOR_DOTS ? DOT_RADIUS : 1.25;
  const dots = points.map(({ dayIndex, value }) =>
    createCirclePath(Math.round(getX(dayIndex)), Math.round(getY(value)), radius),
  );
  return { dot: [...new Set(dots)] };
}

function drawNumbers({ points, getX, getY, frame }, dayWidth, bucketSize) {
  const buckets = reduceToBuckets(points, bucketSize);
  // index - position is constant within a run of consecutive buckets, and grows at each gap.
  const runLengths = rollup(
    buckets,
    (run) => run.length,
    (bucket, position) => bucket.index - position,
  );
  const spread = [];
  const dot = [];
  const vertices = [];

  buckets.forEach((bucket, position) => {
    const left = getX(bucket.index * bucketSize) - dayWidth / 2;
    const right = Math.min(left + bucketSize * dayWidth, frame.right);
    const vertex = [(left + right) / 2, getY(bucket.mean)];
    const hasLeftNeighbor = buckets[position - 1]?.index === bucket.index - 1;
    const hasRightNeighbor = buckets[position + 1]?.index === bucket.index + 1;

    if (hasLeftNeighbor || hasRightNeighbor) vertices.push(vertex);
    if (hasLeftNeighbor && !hasRightNeighbor) vertices.push(null);
    const runWidth = (runLengths.get(bucket.index - position) - 1) * bucketSize * dayWidth;
    if (dayWidth >= MIN_DAY_WIDTH_FOR_DOTS || runWidth < 2 * DOT_RADIUS) {
      dot.push(createCirclePath(...vertex, DOT_RADIUS));
    }
    if (bucket.max > bucket.min) {
      spread.push(createRectanglePath(left, getY(bucket.max), right, getY(bucket.min)));
    }
  });
  const lineRole = bucketSize * dayWidth >= MIN_STEP_FOR_THICK_LINE ? 'line' : 'thinLine';
  return { spread, [lineRole]: [createLinePath(vertices)], dot };
}

/**
 * Draws a numeric or time module. Where days are too narrow, bucketSize days share a band from
 * their minimum to their maximum, and the line joins the means.
 * @param {import('../evaluation/summarizeModules').ModuleSummary} summary
 * @param {{range, dayCount, dayStates, medicineChanges}} timeline An evaluation.
 * @param {{width: number, height: number, fontSize: number}} size
 * @returns {import('./paths').Chart & {plot: import('./selection').Plot, bucketSize: number}}
 */
export function createModuleChart(summary, timeline, size, { t, formatter }) {
  const frame = createFrame(size);
  const dateAxis = createDateAxis(timeline, frame, formatter);
  const valueAxis = createValueAxis(listValueTicks(summary, { t, formatter }), frame);
  const { dayWidth, getX } = dateAxis;
  const isTime = summary.kind === 'time';
  const points = isTime ? summary.points.map(toMinutePoint) : summary.points;
  const plot = { points, getX, getY: valueAxis.getY, frame };
  const bucketSize =
    isTime || dayWidth >= MIN_DAY_WIDTH ? 1 : Math.ceil(MIN_BUCKET_WIDTH / dayWidth);

  return {
    ...size,
    paths: mergePaths({
      episodeShade: listEpisodeShades(timeline, dateAxis, frame),
      grid: valueAxis.gridLines,
      tickMark: dateAxis.tickMarks,
      ...createChangeMarks(timeline, dateAxis, frame),
      ...(isTime ? drawTimes(plot, dayWidth) : drawNumbers(plot, dayWidth, bucketSize)),
    }),
    labels: [...valueAxis.labels, ...dateAxis.labels],
    plot,
    bucketSize,
  };
}
