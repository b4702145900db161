import { formatStatistics } from '../../../lib/evaluation/formatFigures';
import {
  createEntries,
  createEpisode,
  createEvaluation,
  createModules,
} from '../../support/evaluation';
import { createLocalization } from '../../support/localization';

/** Summarizes one module. An undefined element of values is a day without an entry. */
function summarizeValues(item, values) {
  const modules = createModules(item);
  const dailyValues = values.map((value) =>
    value === undefined ? null : { [modules[0].id]: value },
  );
  return createEvaluation({ modules, entries: createEntries('2027-01-08', dailyValues) })
    .moduleSummaries[0];
}

test('the mean skips a missing day', () => {
  expect(summarizeValues('pain', [5, undefined, 7])).toMatchObject({
    min: 5,
    mean: 6,
    max: 7,
    points: [
      { dayIndex: 0, value: 5 },
      { dayIndex: 2, value: 7 },
    ],
  });
});

test('the mean includes 0', () => {
  expect(summarizeValues('pain', [5, 0, 7])).toMatchObject({ min: 0, mean: 4 });
});

test('a mean is per module, never across modules', () => {
  const { moduleSummaries } = createEvaluation({
    modules: createModules('pain', 'fatigue'),
    entries: createEntries('2027-01-14', [{ pain: 2, fatigue: 8 }]),
  });

  expect(moduleSummaries.map((summary) => summary.mean)).toEqual([2, 8]);
});

test('"No" is counted and an unanswered day is not', () => {
  expect(summarizeValues('medication_taken', [true, false, undefined, false]).counts).toEqual([
    { value: true, count: 1 },
    { value: false, count: 2 },
  ]);
});

test('each option of a multiple choice is counted, the most frequent first', () => {
  expect(summarizeValues('pain_location', [['head', 'belly'], ['belly']]).counts).toEqual([
    { value: 'belly', count: 2 },
    { value: 'head', count: 1 },
  ]);
});

test('times of day have no mean', () => {
  expect(summarizeValues('fell_asleep_at', ['23:50', '00:10'])).not.toHaveProperty('mean');
});

test.each([
  ['sleep', [420, 445], '7\u00A0h 13\u00A0min'],
  ['weight_kg', [70.15, 70.4, 70.4], '70.3\u00A0kg'],
  [{ label: 'Level', fieldType: 'number' }, [0.011, 0.014], '0.013'],
  ['weight_kg', [3.86], '3.86\u00A0kg'],
  [{ label: 'Level', fieldType: 'number' }, [1.12, 1.14], '1.13'],
  [{ label: 'Level', fieldType: 'number' }, [0.125], '0.125'],
])('the mean of %j is rounded for display', (item, values, expectedMean) => {
  expect(formatStatistics(summarizeValues(item, values), createLocalization()).mean).toBe(
    expectedMean,
  );
});

test('episode details are counted over the episodes that start in the period', () => {
  const { detailSummaries } = createEvaluation({
    modules: createModules('trigger'),
    findings: [
      createEpisode('2027-01-07', { end: '2027-01-08', values: { trigger: ['infection'] } }),
      createEpisode('2027-01-10', { values: { trigger: ['stress'] } }),
    ],
  });

  expect(detailSummaries[0].counts).toEqual([{ value: 'stress', count: 1 }]);
});

test('only drafts without a saved entry count as unsaved', () => {
  const evaluation = createEvaluation({
    modules: createModules('pain'),
    entries: createEntries('2027-01-13', [{ pain: 1 }]),
    drafts: [{ date: '2027-01-13' }, { date: '2027-01-14' }],
  });

  expect(evaluation).toMatchObject({ recordedDayCount: 1, unsavedDraftCount: 1 });
});

test.each([
  ['no record', true, []],
  ['one finding', false, [createEpisode('2027-01-10', { type: 'other' })]],
  ['a visit later today', true, [createEpisode('2027-01-14T15:00', { type: 'visit' })]],
  ['a visit earlier today', false, [createEpisode('2027-01-14T09:00', { type: 'visit' })]],
])('with %s, isEmpty is %s', (_name, isEmpty, findings) => {
  expect(createEvaluation({ findings }).isEmpty).toBe(isEmpty);
});
