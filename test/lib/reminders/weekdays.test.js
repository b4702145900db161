import { listWeekdays, toggleWeekday } from '../../../lib/reminders/weekdays';

test.each([
  [1, [1, 2, 3, 4, 5, 6, 7]],
  [7, [7, 1, 2, 3, 4, 5, 6]],
])('listWeekdays starts at firstWeekday %i', (firstWeekday, expected) => {
  expect(listWeekdays(firstWeekday)).toEqual(expected);
});

test('toggleWeekday inserts a missing weekday in order', () => {
  expect(toggleWeekday([1, 7], 3)).toEqual([1, 3, 7]);
});

test('toggleWeekday removes a present weekday', () => {
  expect(toggleWeekday([1, 7], 1)).toEqual([7]);
});
