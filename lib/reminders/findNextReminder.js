import { addDays, getIsoWeekday, listDates } from '../dates';
import { getDatePart, getTimePart } from '../timestamps';

/**
 * Returns the first occurrence after the timestamp now.
 * @param {{reminders: import('../../db/reminders').Reminder[], isTodayDone: boolean}} state
 * @returns {{date: string, time: string} | null}
 */
export function findNextReminder({ reminders, isTodayDone }, now) {
  const today = getDatePart(now);
  for (const date of listDates(isTodayDone ? addDays(today, 1) : today, addDays(today, 7))) {
    const [time] = reminders
      .filter(({ isEnabled, weekdays }) => isEnabled && weekdays.includes(getIsoWeekday(date)))
      .map((reminder) => reminder.time)
      .filter((reminderTime) => date > today || reminderTime > getTimePart(now))
      .sort();
    if (time) return { date, time };
  }
  return null;
}
