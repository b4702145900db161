import fc from 'fast-check';

import { createFinding } from '../../../lib/findings/createFinding';
import {
  changeDuration,
  changeEnd,
  changeEndMode,
  changeType,
  createFindingForm,
  toFindingForm,
} from '../../../lib/findings/findingForm';
import { parseFindingForm } from '../../../lib/findings/parseFindingForm';
import { createLabRow } from '../../../lib/labs/labRow';
import { toTimestamp } from '../../../lib/timestamps';
import { createLocalization } from '../../support/localization';

const NOW = '2027-01-14T10:00:00+01:00';
const TIME_ZONE = 'Europe/Berlin';
const { formatter } = createLocalization();
const NEW_FORM = createFindingForm(
  { id: 'id', type: 'episode', now: NOW, episodeName: 'Seizure' },
  formatter,
);
const SHORT_EPISODE = createFinding({
  id: 'id',
  type: 'episode',
  title: 'Seizure',
  startAt: '2027-01-14T06:40:35+01:00',
  endAt: '2027-01-14T06:41:15+01:00',
});

function parseForm(form, context) {
  return parseFindingForm(form, {
    modules: [],
    savedFinding: null,
    now: NOW,
    timeZone: TIME_ZONE,
    formatter,
    ...context,
  });
}

test.each([
  ['start', 'startInFuture', { startAt: '2027-01-14T10:01:00+01:00' }],
  ['end', 'endInFuture', { endMode: 'time', endAt: '2027-01-14T10:01:00+01:00' }],
  ['end', 'endBeforeStart', { endMode: 'time', endAt: '2027-01-14T11:00:00+03:00' }],
  ['end', 'durationInvalid', { endMode: 'duration' }],
  [
    'end',
    'durationInvalid',
    { endMode: 'duration', duration: { hours: '', minutes: '-2', seconds: '' } },
  ],
  ['episodeCount', 'countInvalid', { episodeCount: '0' }],
  ['episodeCount', 'countInvalid', { episodeCount: '1e2' }],
  ['episodeCount', 'countInvalid', { episodeCount: '1000' }],
])('parseFindingForm reports %s as %s for %j', (path, errorName, changes) => {
  expect(parseForm({ ...NEW_FORM, ...changes })).toMatchObject({
    finding: null,
    errors: { [path]: { key: `findings.errors.${errorName}` } },
  });
});

test('parseFindingForm accepts a title of 120 characters outside the BMP', () => {
  expect(parseForm({ ...NEW_FORM, title: '🤒'.repeat(120) }).errors).toEqual({});
});

test('parseFindingForm accepts a visit in the future', () => {
  const form = { ...NEW_FORM, type: 'visit', startAt: '2027-02-01T08:00:00+01:00' };

  expect(parseForm(form).errors).toEqual({});
});

test('parseFindingForm accepts saved times after the clock was set back before them', () => {
  const form = toFindingForm(SHORT_EPISODE, [], formatter);
  const context = { savedFinding: SHORT_EPISODE, now: '2027-01-13T10:00:00+01:00' };

  expect(parseForm(form, context).errors).toEqual({});
});

test('parseFindingForm refuses a future visit that becomes an episode', () => {
  const savedFinding = { ...SHORT_EPISODE, type: 'visit', startAt: '2027-02-01T08:00:00+01:00' };

  const { errors } = parseForm({ ...NEW_FORM, startAt: savedFinding.startAt }, { savedFinding });

  expect(errors.start.key).toBe('findings.errors.startInFuture');
});

test.each([
  ['ongoing', true],
  ['unknown', false],
])('the end mode %s is stored without an end and with isOngoing %s', (endMode, isOngoing) => {
  expect(parseForm({ ...NEW_FORM, endMode }).finding).toMatchObject({ endAt: null, isOngoing });
});

test('parseFindingForm ignores a blank lab row', () => {
  expect(parseForm({ ...NEW_FORM, labRows: [createLabRow('row')] }).finding.labValues).toEqual([]);
});

test('a duration typed with the default start ends now', () => {
  const duration = { hours: '', minutes: '2', seconds: '30' };

  const form = changeDuration({ ...NEW_FORM, endMode: 'duration' }, duration, TIME_ZONE);

  expect(parseForm(form).finding).toMatchObject({
    startAt: '2027-01-14T09:57:30+01:00',
    endAt: NOW,
  });
});

test('a short episode keeps its 40 seconds when its start is corrected', () => {
  const form = {
    ...toFindingForm(SHORT_EPISODE, [], formatter),
    startAt: '2027-01-13T22:00:00+01:00',
  };

  expect(parseForm(form).finding.endAt).toBe('2027-01-13T22:00:40+01:00');
});

test('an end picked in the minute of the start is not before the start', () => {
  const form = { ...toFindingForm(SHORT_EPISODE, [], formatter), endMode: 'time' };

  expect(parseForm(changeEnd(form, '2027-01-14T06:40:00+01:00')).errors).toEqual({});
});

test('a new finding starts at the full minute', () => {
  const fields = { id: 'id', type: 'lab', now: '2027-01-14T10:00:37+01:00' };

  expect(createFindingForm(fields, formatter).startAt).toBe('2027-01-14T10:00:00+01:00');
});

test('switching through the end modes keeps the end', () => {
  const form = ['time', 'unknown', 'ongoing', 'duration'].reduce(
    (current, endMode) => changeEndMode(current, endMode, { now: NOW, timeZone: TIME_ZONE }),
    toFindingForm(SHORT_EPISODE, [], formatter),
  );

  expect(parseForm(form).finding.endAt).toBe('2027-01-14T06:41:15+01:00');
});

test.each([
  ['Seizure', ''],
  ['Fall in the garden', 'Fall in the garden'],
])('changeType turns the episode title "%s" into "%s"', (title, expected) => {
  expect(changeType({ ...NEW_FORM, title }, 'other', 'Seizure', TIME_ZONE).title).toBe(expected);
});

test('an unedited form returns its finding in any time zone and language', () => {
  const zone = fc.constantFrom('Europe/Berlin', 'America/St_Johns', 'Pacific/Auckland', 'UTC');
  const input = fc.record({
    startSecond: fc.integer({ min: 1.6e9, max: 1.79e9 }),
    secondCount: fc.oneof(fc.nat(4000), fc.nat(1e6)),
    zones: fc.tuple(zone, zone, zone),
    language: fc.constantFrom('en', 'de'),
    comparator: fc.constantFrom(null, '<', '<=', '>', '>='),
    value: fc.integer({ min: -1e7, max: 1e7 }).map((count) => count / 1000),
  });
  const property = fc.property(
    input,
    ({ startSecond, secondCount, zones, language, comparator, value }) => {
      const savedFinding = {
        ...SHORT_EPISODE,
        startAt: toTimestamp(startSecond * 1000, zones[0]),
        endAt: toTimestamp((startSecond + secondCount) * 1000, zones[1]),
        labValues: [
          { id: 'lab', name: 'CRP', comparator, value, unit: '', refLow: null, refHigh: value },
        ],
        updatedAt: NOW,
      };
      const context = {
        savedFinding,
        timeZone: zones[2],
        formatter: createLocalization(language).formatter,
      };

      const form = toFindingForm(savedFinding, [], context.formatter);

      expect(parseForm(form, context).finding).toEqual(savedFinding);
    },
  );

  fc.assert(property);
});
