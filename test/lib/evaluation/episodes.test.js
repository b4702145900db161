import {
  createEntries,
  createEpisode,
  createEvaluation,
  createModules,
} from '../../support/evaluation';

const modules = createModules('pain', 'episode', 'brief_seizures');
const FREE = { episode: false };

const summarizeFindings = (...findings) => createEvaluation({ findings }).episodes;

describe('an episode from 30 March to 2 April', () => {
  const findings = [createEpisode('2026-03-30', { end: '2026-04-02' })];
  const range = { startDate: '2026-02-01', endDate: '2026-05-31' };

  test('is one episode and four episode days', () => {
    expect(createEvaluation({ range, findings }).episodes).toMatchObject({
      episodeCount: 1,
      episodeDayCount: 4,
    });
  });

  test('counts in March', () => {
    expect(createEvaluation({ range, findings }).monthlyEpisodes.months).toEqual([
      { date: '2026-02-01', episodeCount: 0, episodeDayCount: 0, hasRecord: false },
      { date: '2026-03-01', episodeCount: 1, episodeDayCount: 2, hasRecord: true },
      { date: '2026-04-01', episodeCount: 0, episodeDayCount: 2, hasRecord: true },
      { date: '2026-05-01', episodeCount: 0, episodeDayCount: 0, hasRecord: false },
    ]);
  });

  test('gives April two days and no episode', () => {
    const april = { startDate: '2026-04-01', endDate: '2026-04-30' };

    expect(createEvaluation({ range: april, findings }).episodes).toMatchObject({
      episodeCount: 0,
      episodeDayCount: 2,
    });
  });
});

test('an episode stays on the local date where it was recorded', () => {
  const findings = [createEpisode('2027-01-09', { startAt: '2027-01-09T23:30:00-08:00' })];

  expect(createEvaluation({ findings }).dayStates.indexOf('episode')).toBe(1);
});

test('an episode whose local end date precedes its start date touches its start day', () => {
  const episode = createEpisode('2027-01-10', {
    startAt: '2027-01-10T01:00:00+09:00',
    endAt: '2027-01-09T18:00:00-08:00',
  });

  expect(summarizeFindings(episode).episodeDayCount).toBe(1);
});

test('an ongoing episode runs to today', () => {
  expect(summarizeFindings(createEpisode('2027-01-12', { isOngoing: true })).episodeDayCount).toBe(
    3,
  );
});

test('an episode with an unknown end touches its start day only', () => {
  expect(summarizeFindings(createEpisode('2027-01-12')).episodeDayCount).toBe(1);
});

test('the median duration ignores ongoing episodes and unknown ends', () => {
  const episodes = summarizeFindings(
    createEpisode('2027-01-08T08:00', { end: '2027-01-08T08:10' }),
    createEpisode('2027-01-09T08:00', { end: '2027-01-09T08:30' }),
    createEpisode('2027-01-10'),
    createEpisode('2027-01-11', { isOngoing: true }),
  );

  expect(episodes.medianDuration).toBe(20);
});

test('a cluster adds its count', () => {
  const episodes = summarizeFindings(
    createEpisode('2027-01-08', { episodeCount: 5 }),
    createEpisode('2027-01-09'),
  );

  expect(episodes.episodeCount).toBe(6);
});

test('an episode with two doses is treated once', () => {
  const episodes = summarizeFindings(
    createEpisode('2027-01-08', { doseCount: 2 }),
    createEpisode('2027-01-09'),
  );

  expect(episodes.treatedCount).toBe(1);
});

test('a daily tally is beside the count and not added to it', () => {
  const { episodes } = createEvaluation({
    modules,
    entries: createEntries('2027-01-08', [{ brief_seizures: 3 }, { brief_seizures: 4 }]),
    findings: [createEpisode('2027-01-08')],
  });

  expect(episodes).toMatchObject({ episodeCount: 1, tallies: [{ total: 7 }] });
});

test('episode days without findings have no count', () => {
  const entries = createEntries('2027-01-08', [{ episode: true }, { episode: true }]);

  expect(createEvaluation({ modules, entries }).episodes).toMatchObject({
    episodeCount: null,
    episodeDayCount: 2,
  });
});

test('a finding, "Yes" and a tally above 0 each make an episode day', () => {
  const { dayStates } = createEvaluation({
    modules,
    entries: createEntries('2027-01-08', [
      FREE,
      { episode: true },
      { brief_seizures: 1 },
      { brief_seizures: 0 },
      { pain: 9 },
    ]),
    findings: [createEpisode('2027-01-08')],
  });

  expect(dayStates).toEqual([
    'episode',
    'episode',
    'episode',
    'free',
    'free',
    'unrecorded',
    'unrecorded',
  ]);
});

test('a day without a record is not free and ends a free run', () => {
  const entries = createEntries('2027-01-08', [FREE, FREE, null, FREE, FREE, FREE]);

  expect(createEvaluation({ modules, entries }).episodes).toMatchObject({
    freeDayCount: 5,
    longestFreeRun: 3,
  });
});

test('a diary that records no episodes has no episode figures', () => {
  const entries = createEntries('2027-01-08', [{ pain: 3 }]);

  expect(createEvaluation({ modules, entries }).episodes).toBeNull();
});

test('the preceding period has its own figures and recorded days', () => {
  const { preceding } = createEvaluation({
    modules,
    entries: createEntries('2027-01-06', [FREE, FREE, FREE]),
    findings: [createEpisode('2027-01-02')],
  });

  expect(preceding).toMatchObject({
    recordedDayCount: 2,
    episodes: { episodeCount: 1, freeDayCount: 2 },
  });
});

test('a preceding period without a record is left out', () => {
  expect(createEvaluation({ findings: [createEpisode('2027-01-08')] }).preceding).toBeNull();
});
