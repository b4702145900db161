import fc from 'fast-check';

import { addDays, listDates } from '../../../lib/dates';
import {
  createEntries,
  createEpisode,
  createEvaluation,
  createModules,
} from '../../support/evaluation';

const TODAY = '2027-01-14';
const FIRST_DATE = addDays(TODAY, -39);
const modules = createModules('pain', 'episode', 'brief_seizures');

const dateArbitrary = fc.nat(39).map((dayIndex) => addDays(FIRST_DATE, dayIndex));
const valuesArbitrary = fc.record(
  { pain: fc.nat(10), episode: fc.boolean(), brief_seizures: fc.nat(2) },
  { requiredKeys: [] },
);
const episodeArbitrary = fc
  .record({
    date: dateArbitrary,
    end: fc.oneof(fc.nat(5), fc.constantFrom('ongoing', 'unknown')),
    episodeCount: fc.integer({ min: 1, max: 4 }),
    doseCount: fc.nat(2),
  })
  .map(({ date, end, ...fields }) =>
    createEpisode(date, {
      ...fields,
      isOngoing: end === 'ongoing',
      end: typeof end === 'number' ? `${addDays(date, end)}T09:30` : undefined,
    }),
  );
const recordsArbitrary = fc.record({
  range: fc.tuple(dateArbitrary, dateArbitrary).map((dates) => {
    const [startDate, endDate] = dates.sort();
    return { startDate, endDate };
  }),
  entries: fc
    .array(fc.option(valuesArbitrary), { minLength: 40, maxLength: 40 })
    .map((dailyValues) => createEntries(FIRST_DATE, dailyValues)),
  findings: fc.array(episodeArbitrary, { maxLength: 5 }),
});

const addUp = (numbers) => numbers.reduce((total, number) => total + number, 0);

function getMedian(numbers) {
  if (numbers.length === 0) return null;
  const sorted = [...numbers].sort((first, second) => first - second);
  const middle = (sorted.length - 1) / 2;
  return (sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2;
}

function touchesDate({ startAt, endAt, isOngoing }, date) {
  const lastDate = isOngoing ? TODAY : (endAt ?? startAt).slice(0, 10);
  return startAt.slice(0, 10) <= date && date <= lastDate;
}

/** Asks about each date on its own, and spells the days as E (episode), F (free) and U. */
function calculateNaively({ entries, findings }, { startDate, endDate }) {
  const dates = listDates(startDate, endDate);
  const letters = dates.map((date) => {
    const values = entries.find((entry) => entry.date === date)?.values;
    const hasFinding = findings.some((finding) => touchesDate(finding, date));
    if (hasFinding || values?.episode || values?.brief_seizures) return 'E';
    return values ? 'F' : 'U';
  });
  const started = findings.filter(({ startAt }) => dates.includes(startAt.slice(0, 10)));
  const isTouched = findings.some((finding) => dates.some((date) => touchesDate(finding, date)));
  const countEpisodes = (episodes) => addUp(episodes.map((episode) => episode.episodeCount));

  return {
    episodeCount: letters.includes('E') && !isTouched ? null : countEpisodes(started),
    treatedCount:
      started.length > 0 ? countEpisodes(started.filter(({ doseCount }) => doseCount)) : null,
    medianDuration: getMedian(
      started
        .filter(({ endAt }) => endAt)
        .map(({ startAt, endAt }) => (new Date(endAt) - new Date(startAt)) / 60_000),
    ),
    episodeDayCount: letters.filter((letter) => letter === 'E').length,
    freeDayCount: letters.filter((letter) => letter === 'F').length,
    longestFreeRun: Math.max(
      ...letters
        .join('')
        .split(/[EU]/)
        .map((run) => run.length),
    ),
  };
}

test('the episode figures equal a naive calculation', () => {
  fc.assert(
    fc.property(recordsArbitrary, (records) => {
      const { episodes } = createEvaluation({ ...records, modules });
      const expected = calculateNaively(records, records.range);
      // Without an episode day or answer, the diary can be one that does not track episodes.
      const hasEpisodeAnswer = records.entries.some(
        ({ date, values }) =>
          date >= records.range.startDate &&
          date <= records.range.endDate &&
          ('episode' in values || 'brief_seizures' in values),
      );
      fc.pre(hasEpisodeAnswer || expected.episodeDayCount > 0);

      expect(episodes).toMatchObject(expected);
    }),
  );
});

test('the figures of the preceding period equal a naive calculation', () => {
  fc.assert(
    fc.property(recordsArbitrary, (records) => {
      const { preceding } = createEvaluation({ ...records, modules });
      fc.pre(preceding !== null);

      expect(preceding.episodes).toMatchObject(calculateNaively(records, preceding.range));
    }),
  );
});

test('min, mean, max and the day count equal a naive calculation', () => {
  fc.assert(
    fc.property(recordsArbitrary, (records) => {
      const values = listDates(records.range.startDate, records.range.endDate)
        .map((date) => records.entries.find((entry) => entry.date === date)?.values.pain)
        .filter((value) => value !== undefined);
      fc.pre(values.length > 0);

      const [{ min, mean, max, points }] = createEvaluation({
        ...records,
        modules,
      }).moduleSummaries;

      expect([min, mean, max, points.length]).toEqual([
        Math.min(...values),
        addUp(values) / values.length,
        Math.max(...values),
        values.length,
      ]);
    }),
  );
});
