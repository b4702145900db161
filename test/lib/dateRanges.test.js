import {
  findRangeError,
  formatRange,
  getPrecedingRange,
  getTrailingDays,
  getTrailingMonths,
} from '../../lib/dateRanges';
import { createLocalization } from '../support/localization';

test('7 days are today and the six days before', () => {
  expect(getTrailingDays(7, '2027-01-14')).toEqual({
    startDate: '2027-01-08',
    endDate: '2027-01-14',
  });
});

test('6 months that end on 31 August start on 1 March', () => {
  expect(getTrailingMonths(6, '2026-08-31').startDate).toBe('2026-03-01');
});

test('the preceding range has equal length and ends the day before', () => {
  const range = { startDate: '2027-01-08', endDate: '2027-01-14' };

  expect(getPrecedingRange(range)).toEqual({ startDate: '2027-01-01', endDate: '2027-01-07' });
});

test.each([
  ['2027-01-10', '2027-01-09', 'endBeforeStart'],
  ['2027-01-10', '2027-01-15', 'endInFuture'],
  ['2027-01-14', '2027-01-14', null],
])('findRangeError of %s to %s is %s', (startDate, endDate, expectedError) => {
  expect(findRangeError({ startDate, endDate }, '2027-01-14')).toBe(expectedError);
});

test.each([
  ['2027-01-08', '8 Jan – 14 Jan'],
  ['2026-12-16', '16 Dec 2026 – 14 Jan 2027'],
])('formatRange from %s is %s', (startDate, expectedText) => {
  const { formatter } = createLocalization();

  expect(formatRange({ startDate, endDate: '2027-01-14' }, formatter, '2027-01-14')).toBe(
    expectedText,
  );
});
