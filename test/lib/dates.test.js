import fc from 'fast-check';

import {
  addDays,
  addMonths,
  countDaysBetween,
  getIsoWeekday,
  getMonthEnd,
  listDates,
} from '../../lib/dates';

test('addDays crosses a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

test('listDates includes both ends across a DST change', () => {
  expect(listDates('2027-03-27', '2027-03-29')).toEqual(['2027-03-27', '2027-03-28', '2027-03-29']);
});

test('getIsoWeekday returns 7 for a Sunday', () => {
  expect(getIsoWeekday('2027-01-10')).toBe(7);
});

test('addMonths clamps the day to a shorter month', () => {
  expect(addMonths('2027-08-31', -6)).toBe('2027-02-28');
});

test('getMonthEnd returns the leap day', () => {
  expect(getMonthEnd('2028-02-10')).toBe('2028-02-29');
});

test('countDaysBetween inverts addDays', () => {
  fc.assert(
    fc.property(fc.integer({ min: -40_000, max: 40_000 }), (dayCount) => {
      expect(countDaysBetween('2027-01-14', addDays('2027-01-14', dayCount))).toBe(dayCount);
    }),
  );
});
