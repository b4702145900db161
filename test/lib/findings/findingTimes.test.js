import { addSeconds, changeTimestamp } from '../../../lib/findings/findingTimes';

const BERLIN = 'Europe/Berlin';

test.each([
  [
    'keeps the seconds on a new date',
    '2027-01-14T06:40:25+01:00',
    { date: '2027-01-13' },
    '2027-01-13T06:40:25+01:00',
  ],
  [
    'resets the seconds on a new time',
    '2027-01-14T06:40:25+01:00',
    { time: '06:30' },
    '2027-01-14T06:30:00+01:00',
  ],
  [
    'ignores a confirmed, unchanged time',
    '2027-01-14T06:40:25+01:00',
    { time: '06:40' },
    '2027-01-14T06:40:25+01:00',
  ],
  [
    'uses the DST offset of the new date',
    '2027-01-14T06:40:00+01:00',
    { date: '2026-07-14' },
    '2026-07-14T06:40:00+02:00',
  ],
  [
    'keeps the second of two repeated hours',
    '2026-10-25T02:30:00+01:00',
    { time: '02:30' },
    '2026-10-25T02:30:00+01:00',
  ],
  [
    'keeps the offset of another time zone',
    '2027-01-12T23:30:00-05:00',
    { time: '23:00' },
    '2027-01-12T23:00:00-05:00',
  ],
])('changeTimestamp %s', (_, timestamp, changes, expected) => {
  expect(changeTimestamp(timestamp, changes, BERLIN)).toBe(expected);
});

test('addSeconds adds elapsed time across a DST change', () => {
  expect(addSeconds('2027-03-28T01:59:40+01:00', 40, BERLIN)).toBe('2027-03-28T03:00:20+02:00');
});

test('addSeconds keeps the offset of another time zone', () => {
  expect(addSeconds('2027-01-12T23:59:40-05:00', 40, BERLIN)).toBe('2027-01-13T00:00:20-05:00');
});
