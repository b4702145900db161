import fc from 'fast-check';

import { createModuleChart } from '../../../lib/charts/createModuleChart';
import { listRoundValues } from '../../../lib/charts/createValueAxis';
import { reduceToBuckets } from '../../../lib/charts/reduceToBuckets';
import { findNearestPointIndex } from '../../../lib/charts/selection';
import { getTrailingDays } from '../../../lib/dateRanges';
import {
  createEntries,
  createEpisode,
  createEvaluation,
  createMedicine,
  createModules,
} from '../../support/evaluation';
import { createLocalization } from '../../support/localization';

// The plot spans x = 34 to 334, and y = 112 for the lowest tick to 12 for the highest.
const SIZE = { width: 340, height: 131, fontSize: 10 };
const TEN_YEARS_OF_DAYS = 3653;
const localization = createLocalization();

/** Charts one value per day up to 2027-01-14. null is a day without an entry. */
function createChart(moduleKey, values, records) {
  const range = getTrailingDays(values.length, '2027-01-14');
  const dailyValues = values.map((value) => (value === null ? null : { [moduleKey]: value }));
  const evaluation = createEvaluation({
    range,
    modules: createModules(moduleKey),
    entries: createEntries(range.startDate, dailyValues),
    ...records,
  });
  return createModuleChart(evaluation.moduleSummaries[0], evaluation, SIZE, localization);
}

const getPath = (chart, role) => chart.paths.find((path) => path.role === role)?.d;
const listLabels = (chart) => chart.labels.map((label) => label.text);
const createTenYearsWithPeak = () =>
  createChart(
    'pain',
    Array.from({ length: TEN_YEARS_OF_DAYS }, (_, index) => (index === 2000 ? 10 : 1)),
  );

test('the line breaks at a missing day', () => {
  expect(getPath(createChart('pain', [0, 5, null, 10, 10]), 'line')).toBe(
    'M64,112L124,62M244,12L304,12',
  );
});

test('a lone day is a dot also where other days have none', () => {
  const chart = createChart('pain', [1, 1, 1, null, 5, null, ...new Array(94).fill(1)]);

  expect(getPath(chart, 'dot').match(/M/g)).toHaveLength(1);
});

test('a run that is narrower than a dot is drawn with dots', () => {
  const chart = createChart('pain', [5, 5, null, ...new Array(177).fill(1)]);

  expect(getPath(chart, 'dot').match(/M/g)).toHaveLength(2);
});

test('times of day are dots without a line', () => {
  const chart = createChart('fell_asleep_at', ['23:50', '00:10']);

  expect(chart.paths.map((path) => path.role)).toEqual(['grid', 'tickMark', 'dot']);
});

test('episode days are shaded over their full width', () => {
  const findings = [createEpisode('2027-01-11', { end: '2027-01-12' })];

  expect(getPath(createChart('pain', [1, 1, 1, 1, 1], { findings }), 'episodeShade')).toBe(
    'M94,12H214V112H94Z',
  );
});

test('a medicine change is marked on its day', () => {
  const medicines = [createMedicine('Colchicine', ['2027-01-12', null, 1])];

  expect(getPath(createChart('pain', [1, 1, 1, 1, 1], { medicines }), 'changeLine')).toBe(
    'M184,12L184,112',
  );
});

test('a duration axis is in whole hours', () => {
  expect(listLabels(createChart('sleep', [200]))).toEqual([
    '0 h',
    '1 h',
    '2 h',
    '3 h',
    '4 h',
    '14 Jan',
  ]);
});

test('ten years are labeled with years', () => {
  expect(listLabels(createTenYearsWithPeak()).slice(3)).toEqual([
    '2018',
    '2020',
    '2022',
    '2024',
    '2026',
  ]);
});

test('the peak of one day in ten years reaches the top of the chart', () => {
  expect(getPath(createTenYearsWithPeak(), 'spread')).toMatch(/^M[\d.]+,12H[\d.]+V102H[\d.]+Z$/);
});

test('ten years are drawn with at most 60 vertices', () => {
  expect(getPath(createTenYearsWithPeak(), 'line').split('L').length).toBeLessThanOrEqual(60);
});

test('a tap near the peak of ten years selects its day', () => {
  expect(findNearestPointIndex(createTenYearsWithPeak().plot, 200, 15)).toBe(2000);
});

test('a tap selects the day under it, whatever its height', () => {
  expect(findNearestPointIndex(createChart('pain', [10, 0, 10]).plot, 150, 12)).toBe(1);
});

test('the buckets keep the minimum and maximum of their days', () => {
  const valuesArbitrary = fc.array(fc.integer(), { minLength: 1, maxLength: 100 });
  fc.assert(
    fc.property(valuesArbitrary, fc.integer({ min: 1, max: 20 }), (values, bucketSize) => {
      const buckets = reduceToBuckets(
        values.map((value, dayIndex) => ({ dayIndex, value })),
        bucketSize,
      );

      expect(buckets).toHaveLength(Math.ceil(values.length / bucketSize));
      for (const { index, min, max } of buckets) {
        const slice = values.slice(index * bucketSize, (index + 1) * bucketSize);
        expect([min, max]).toEqual([Math.min(...slice), Math.max(...slice)]);
      }
    }),
  );
});

test.each([
  [36.4, 39.5, [36, 37, 38, 39, 40]],
  [0.1, 0.3, [0.1, 0.15, 0.2, 0.25, 0.3]],
  [0, 0, [0, 0.5, 1]],
])('the ticks for %d to %d are round', (min, max, expectedValues) => {
  expect(listRoundValues(min, max)).toEqual(expectedValues);
});

test('two to seven ticks enclose any values', () => {
  const valueArbitrary = fc
    .tuple(fc.integer({ min: -99_999, max: 99_999 }), fc.integer({ min: -6, max: 4 }))
    .map(([digits, exponent]) => Number(`${digits}e${exponent}`));
  fc.assert(
    fc.property(valueArbitrary, valueArbitrary, fc.boolean(), (first, other, isFlat) => {
      const second = isFlat ? first : other;
      const [min, max] = [Math.min(first, second), Math.max(first, second)];

      const values = listRoundValues(min, max);

      expect(values[0]).toBeLessThanOrEqual(min);
      expect(values.at(-1)).toBeGreaterThanOrEqual(max);
      expect(values.length).toBeGreaterThanOrEqual(2);
      expect(values.length).toBeLessThanOrEqual(7);
    }),
    { numRuns: 1000 },
  );
});
