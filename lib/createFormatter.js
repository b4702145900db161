import { format } from 'date-fns/format';
import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';
import { parseISO } from 'date-fns/parseISO';

import { getDatePart, getTimePart } from './timestamps';

const MONTH_FIRST_REGIONS = ['US', 'CA', 'PH'];

const SHARED_PATTERNS = {
  weekday: 'EEEE',
  weekdayShort: 'ccc',
  weekdayNarrow: 'ccccc',
  month: 'LLLL',
  monthShort: 'LLL',
  monthYear: 'LLLL y',
  monthShortYear: 'LLL y',
};
const DAY_FIRST_PATTERNS = {
  ...SHARED_PATTERNS,
  dayMonth: 'd MMM',
  medium: 'd MMM y',
  weekdayLong: 'EEEE, d MMMM',
  full: 'EEEE, d MMMM y',
};
const MONTH_FIRST_PATTERNS = {
  ...SHARED_PATTERNS,
  dayMonth: 'MMM d',
  medium: 'MMM d, y',
  weekdayLong: 'EEEE, MMMM d',
  full: 'EEEE, MMMM d, y',
};
const GERMAN_PATTERNS = {
  ...SHARED_PATTERNS,
  dayMonth: 'd. MMM',
  medium: 'd. MMM y',
  weekdayLong: 'EEEE, d. MMMM',
  full: 'EEEE, d. MMMM y',
};

function getDatePatterns(language, regionCode) {
  if (language === 'de') return GERMAN_PATTERNS;
  return MONTH_FIRST_REGIONS.includes(regionCode) ? MONTH_FIRST_PATTERNS : DAY_FIRST_PATTERNS;
}

/** @typedef {ReturnType<typeof createFormatter>} Formatter */

/** @param {{language: 'en' | 'de', regionCode: string | null, uses24HourClock: boolean}} locale */
export function createFormatter({ language, regionCode, uses24HourClock }, t) {
  const datePatterns = getDatePatterns(language, regionCode);
  const dateOptions = { locale: language === 'de' ? de : enUS };
  const numberFormats = new Map();

  /** Uses no group separator, so that the text parses back to the same number. */
  function formatNumber(value, maximumFractionDigits = 10) {
    if (!numberFormats.has(maximumFractionDigits)) {
      const options = { maximumFractionDigits, useGrouping: false };
      numberFormats.set(maximumFractionDigits, new Intl.NumberFormat(language, options));
    }
    return numberFormats.get(maximumFractionDigits).format(value);
  }

  /** @param {keyof typeof DAY_FIRST_PATTERNS} [style] */
  function formatDate(date, style = 'medium') {
    return format(parseISO(date), datePatterns[style], dateOptions);
  }

  function formatTime(time) {
    if (uses24HourClock || language === 'de') return time;
    return format(parseISO(`2000-01-01T${time}`), 'h:mm a');
  }

  /** Shows the local date and time at which timestamp was recorded. */
  function formatTimestamp(timestamp, dateStyle = 'medium') {
    return `${formatDate(getDatePart(timestamp), dateStyle)}, ${formatTime(getTimePart(timestamp))}`;
  }

  /** Uses seconds below one minute, and days from 48 hours. */
  function formatDuration(minuteCount) {
    const seconds = Math.round(minuteCount * 60);
    if (seconds > 0 && seconds < 60) return t('common.duration.seconds', { seconds });

    const totalMinutes = Math.round(minuteCount);
    if (totalMinutes < 60) return t('common.duration.minutes', { minutes: totalMinutes });

    if (totalMinutes < 48 * 60) {
      const parts = { hours: Math.floor(totalMinutes / 60), minutes: totalMinutes % 60 };
      return t(parts.minutes ? 'common.duration.hoursMinutes' : 'common.duration.hours', parts);
    }

    const totalHours = Math.round(totalMinutes / 60);
    const parts = { days: Math.floor(totalHours / 24), hours: totalHours % 24 };
    return t(parts.hours ? 'common.duration.daysHours' : 'common.duration.days', parts);
  }

  return {
    language,
    decimalSeparator: language === 'de' ? ',' : '.',
    formatNumber,
    formatDate,
    formatTime,
    formatTimestamp,
    formatDuration,
  };
}
