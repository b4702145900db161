import { createDayStrip } from '../../../lib/charts/createDayStrip';
import { createLabChart } from '../../../lib/charts/createLabChart';
import { createMonthlyChart } from '../../../lib/charts/createMonthlyChart';
import {
  createEntries,
  createEpisode,
  createEvaluation,
  createLabResult,
  createModules,
} from '../../support/evaluation';
import { createLocalization } from '../../support/localization';

// The plot spans x = 34 to 334, and y = 112 for the lowest tick to 12 for the highest.
const SIZE = { width: 340, height: 131, fontSize: 10 };
const FIVE_DAYS = { startDate: '2027-01-10', endDate: '2027-01-14' };
const localization = createLocalization();

const getPath = (chart, role) => chart.paths.find((path) => path.role === role)?.d;

function chartLabResults(...findings) {
  const evaluation = createEvaluation({ range: FIVE_DAYS, findings });
  return createLabChart(evaluation.labSeries[0], evaluation, SIZE, localization);
}

test('the band changes halfway between two values with different ranges', () => {
  const chart = chartLabResults(
    createLabResult('2027-01-10', { value: 1 }),
    createLabResult('2027-01-14', { value: 1, refHigh: 10 }),
  );

  expect(getPath(chart, 'referenceBand')).toBe('M34,62H184V112H34ZM184,12H334V112H184Z');
});

test('a value without an entered range has no band', () => {
  const chart = chartLabResults(
    createLabResult('2027-01-10', { value: 12, refLow: null, refHigh: null }),
  );

  expect(getPath(chart, 'referenceBand')).toBeUndefined();
});

test('a value above its range is a triangle that points up', () => {
  expect(getPath(chartLabResults(createLabResult('2027-01-12', { value: 10 })), 'flagMarker')).toBe(
    'M184,7L189,17L179,17Z',
  );
});

test('the strip tells episode, free and unrecorded days apart by height', () => {
  const evaluation = createEvaluation({
    range: FIVE_DAYS,
    modules: createModules('episode'),
    entries: createEntries('2027-01-10', [{ episode: true }, null, { episode: false }]),
  });

  const strip = createDayStrip(evaluation, SIZE, localization);

  expect([getPath(strip, 'episodeDay'), getPath(strip, 'freeDay')]).toEqual([
    'M35,12H93V112H35Z',
    'M155,77H213V112H155Z',
  ]);
});

test('a month without a record shows a dash, and a free month shows 0', () => {
  const { monthlyEpisodes } = createEvaluation({
    range: { startDate: '2026-10-01', endDate: '2026-12-31' },
    modules: createModules('pain'),
    entries: createEntries('2026-12-05', [{ pain: 1 }]),
    findings: [createEpisode('2026-10-05', { episodeCount: 2 })],
  });

  const { labels } = createMonthlyChart(monthlyEpisodes, SIZE, localization);

  expect(labels.slice(-3).map((label) => label.text)).toEqual(['2', '–', '0']);
});
