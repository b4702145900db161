import { listMonthWeeks } from '../../../lib/diary/listMonthWeeks';

test.each([
  ['2027-02-01', 1, 4, '2027-02-01', '2027-02-28'],
  ['2027-02-01', 7, 5, '2027-01-31', '2027-03-06'],
  ['2027-01-01', 7, 6, '2026-12-27', '2027-02-06'],
  ['2028-02-01', 6, 5, '2028-01-29', '2028-03-03'],
])(
  'the month of %s with first weekday %i has %i weeks from %s to %s',
  (monthStart, firstWeekday, weekCount, firstDate, lastDate) => {
    const weeks = listMonthWeeks(monthStart, firstWeekday);

    expect([weeks.length, weeks[0][0], weeks.at(-1)[6]]).toEqual([weekCount, firstDate, lastDate]);
  },
);
