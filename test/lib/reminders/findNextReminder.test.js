import { findNextReminder } from '../../../lib/reminders/findNextReminder';

const THURSDAY_AT_10 = '2027-01-14T10:00:00+01:00';

const createReminder = (time, weekdays, isEnabled = true) => ({ time, weekdays, isEnabled });
const findNext = (reminders, isTodayDone = false) =>
  findNextReminder({ reminders, isTodayDone }, THURSDAY_AT_10);

test('returns the earliest time that is still ahead today', () => {
  const reminders = ['20:00', '08:00', '13:00'].map((time) => createReminder(time, [4]));

  expect(findNext(reminders)).toEqual({ date: '2027-01-14', time: '13:00' });
});

test('returns the same weekday of next week when its time has come', () => {
  expect(findNext([createReminder('10:00', [4])])).toEqual({ date: '2027-01-21', time: '10:00' });
});

test('skips today when it is done', () => {
  const next = findNext([createReminder('20:00', [4, 7])], true);

  expect(next).toEqual({ date: '2027-01-17', time: '20:00' });
});

test('returns null when no reminder is enabled', () => {
  expect(findNext([createReminder('20:00', [4], false)])).toBeNull();
});
