import { addDays, getIsoWeekday } from '../lib/dates';
import { createTimestamp } from '../lib/timestamps';

// iOS keeps 64 requests. Three reminders need 3 * (6 weekly + 14 single) = 60.
const SINGLE_TRIGGER_WEEK_COUNT = 14;

const splitNumbers = (text, separator) => text.split(separator).map(Number);

function planWeeklyTrigger(isoWeekday, time) {
  const [hour, minute] = splitNumbers(time, ':');
  // expo-notifications numbers weekdays from Sunday = 1; isoWeekday starts at Monday = 1.
  const weekday = (isoWeekday % 7) + 1;
  return { key: `weekday-${isoWeekday}`, trigger: { type: 'weekly', weekday, hour, minute } };
}

/** A calendar trigger follows the phone's time zone, but exists only on iOS. */
function planSingleTrigger(date, time, { platform, timeZone }) {
  if (platform === 'android') {
    const epochMilliseconds = Date.parse(createTimestamp(date, time, timeZone));
    return { key: date, trigger: { type: 'date', date: epochMilliseconds } };
  }
  const [year, month, day] = splitNumbers(date, '-');
  const [hour, minute] = splitNumbers(time, ':');
  return { key: date, trigger: { type: 'calendar', year, month, day, hour, minute } };
}

/**
 * Plans one reminder's triggers. A weekly trigger cannot skip an occurrence, so while the one on
 * skipDate is still ahead, its weekday gets single triggers for the following weeks instead.
 * @param {{time: string, weekdays: number[], skipDate: string | null}} reminder
 * @param {{platform: 'ios' | 'android', now: Date, timeZone: string}} environment
 * @returns {{key: string, trigger: object}[]}
 */
export function planTriggers({ time, weekdays, skipDate }, environment) {
  const isSkipAhead =
    skipDate !== null &&
    Date.parse(createTimestamp(skipDate, time, environment.timeZone)) >= environment.now.getTime();

  return weekdays.flatMap((isoWeekday) => {
    if (!isSkipAhead || isoWeekday !== getIsoWeekday(skipDate)) {
      return planWeeklyTrigger(isoWeekday, time);
    }
    return Array.from({ length: SINGLE_TRIGGER_WEEK_COUNT }, (_, index) =>
      planSingleTrigger(addDays(skipDate, 7 * (index + 1)), time, environment),
    );
  });
}
