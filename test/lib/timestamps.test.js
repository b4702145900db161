import fc from 'fast-check';

import { createTimestamp, toTimestamp } from '../../lib/timestamps';

test.each([
  ['Europe/Berlin', '2027-01-15T00:30:15+01:00'],
  ['America/St_Johns', '2027-01-14T20:00:15-03:30'],
  ['Asia/Kathmandu', '2027-01-15T05:15:15+05:45'],
  ['UTC', '2027-01-14T23:30:15+00:00'],
])('toTimestamp writes the local time and offset of %s', (timeZone, expectedTimestamp) => {
  expect(toTimestamp(new Date('2027-01-14T23:30:15Z'), timeZone)).toBe(expectedTimestamp);
});

test('toTimestamp keeps the date when Intl formats the first hour of a day as 24', () => {
  jest
    .spyOn(Intl.DateTimeFormat.prototype, 'format', 'get')
    .mockReturnValueOnce(() => '1/15/2027, 24:30');

  const timestamp = toTimestamp(new Date('2027-01-14T23:30:15Z'), 'Europe/Berlin');

  expect(timestamp).toBe('2027-01-15T00:30:15+01:00');
});

test('createTimestamp uses the new offset after a DST change', () => {
  expect(createTimestamp('2027-03-28', '20:00', 'Europe/Berlin')).toBe('2027-03-28T20:00:00+02:00');
});

test('createTimestamp moves a time that DST skips forward', () => {
  expect(createTimestamp('2027-03-28', '02:30', 'Europe/Berlin')).toBe('2027-03-28T03:30:00+02:00');
});

test('createTimestamp takes the first occurrence of a time that DST repeats', () => {
  expect(createTimestamp('2027-10-31', '02:30', 'Europe/Berlin')).toBe('2027-10-31T02:30:00+02:00');
});

test('toTimestamp keeps the instant in every time zone', () => {
  const epochSeconds = fc.integer({ min: 400_000_000, max: 2_500_000_000 });
  const timeZones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
  fc.assert(
    fc.property(epochSeconds, timeZones, (seconds, timeZone) => {
      expect(Date.parse(toTimestamp(seconds * 1000, timeZone))).toBe(seconds * 1000);
    }),
  );
});
