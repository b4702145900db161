import { splitSeconds } from './findingTimes';

const HOURS_PER_DAY = 24;

/** Formats elapsed seconds with the two largest units that matter: "40 s", "14 h", "2 days 3 h". */
export function formatFindingDuration(secondCount, formatter, t) {
  const { hours, minutes, seconds } = splitSeconds(Math.round(secondCount));
  if (hours >= 2 * HOURS_PER_DAY) {
    const daysText = t('findings.duration.days', { count: Math.floor(hours / HOURS_PER_DAY) });
    const remainingHours = hours % HOURS_PER_DAY;
    return remainingHours === 0
      ? daysText
      : `${daysText} ${formatter.formatDuration(remainingHours * 60)}`;
  }

  const minutesText = formatter.formatDuration(hours * 60 + minutes);
  if (hours > 0 || (minutes > 0 && seconds === 0)) return minutesText;
  const secondsText = t('findings.duration.seconds', { seconds });
  return minutes === 0 ? secondsText : `${minutesText} ${secondsText}`;
}
