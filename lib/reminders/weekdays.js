import { ISO_WEEKDAYS } from '../../constants/reminders';
import { addDays } from '../dates';

const ANY_SUNDAY = '2023-12-31';

/** Lists the ISO weekdays in display order. */
export function listWeekdays(firstWeekday) {
  return [...ISO_WEEKDAYS.slice(firstWeekday - 1), ...ISO_WEEKDAYS.slice(0, firstWeekday - 1)];
}

export function toggleWeekday(weekdays, toggledWeekday) {
  return ISO_WEEKDAYS.filter(
    (weekday) => weekdays.includes(weekday) !== (weekday === toggledWeekday),
  );
}

/** @param {'weekday' | 'weekdayShort' | 'weekdayNarrow'} style */
export function formatWeekday(isoWeekday, style, formatter) {
  return formatter.formatDate(addDays(ANY_SUNDAY, isoWeekday), style);
}
