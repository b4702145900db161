import { splitSeconds } from './findingTimes';

/** Formats elapsed seconds like formatDuration, but keeps the seconds below one hour. */
export function formatFindingDuration(secondCount, { t, formatter }) {
  const { hours, minutes, seconds } = splitSeconds(secondCount);
  if (hours > 0 || (minutes > 0 && seconds === 0))
    return formatter.formatDuration(secondCount / 60);
  const secondsText = t('common.duration.seconds', { seconds });
  return minutes === 0 ? secondsText : `${formatter.formatDuration(minutes)} ${secondsText}`;
}
