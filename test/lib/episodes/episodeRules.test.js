import {
  formatStopwatch,
  isEpisodeStale,
  summarizeTodayEpisodes,
} from '../../../lib/episodes/episodeRules';
import { createFinding } from '../../../lib/findings/createFinding';

function createEpisode(id, startAt, fields) {
  return createFinding({ id, type: 'episode', title: 'Seizure', startAt, ...fields });
}

test.each([
  [0, '0:00'],
  [40, '0:40'],
  [725, '12:05'],
  [93609, '26:00:09'],
  [-5, '0:00'],
])('formatStopwatch formats %s seconds as %s', (secondCount, expected) => {
  expect(formatStopwatch(secondCount)).toBe(expected);
});

test.each([
  ['2027-01-14T07:59:59+01:00', false],
  ['2027-01-14T08:00:00+01:00', true],
])(
  'isEpisodeStale at %s is %s for an episode last saved on 12 January at 08:00',
  (now, expected) => {
    expect(isEpisodeStale({ updatedAt: '2027-01-12T08:00:00+01:00' }, now)).toBe(expected);
  },
);

test('summarizeTodayEpisodes sums the counts of the episodes that started today', () => {
  const findings = [
    createEpisode('overnight', '2027-01-13T23:50:00+01:00'),
    createEpisode('cluster', '2027-01-14T06:00:00+01:00', { episodeCount: 3 }),
    createEpisode('single', '2027-01-14T07:00:00+01:00'),
    createEpisode('visit', '2027-01-14T08:00:00+01:00', { type: 'visit' }),
  ];

  expect(summarizeTodayEpisodes(findings, '2027-01-14').todayCount).toBe(4);
});

test('summarizeTodayEpisodes names the newest episode that is over', () => {
  const findings = [
    createEpisode('first', '2027-01-14T05:00:00+01:00'),
    createEpisode('second', '2027-01-14T06:00:00+01:00'),
    createEpisode('ongoing', '2027-01-14T07:00:00+01:00', { isOngoing: true }),
    createEpisode('visit', '2027-01-14T08:00:00+01:00', { type: 'visit' }),
  ];

  expect(summarizeTodayEpisodes(findings, '2027-01-14').lastEpisode.id).toBe('second');
});
