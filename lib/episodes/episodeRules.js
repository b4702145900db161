import { group, sum } from 'd3-array';

import { splitSeconds } from '../findings/findingTimes';
import { countSecondsBetween, getDatePart } from '../timestamps';

const STALE_AFTER_SECONDS = 2 * 24 * 3600;

/** An ongoing episode is stale two days after the user last saved or confirmed it. */
export function isEpisodeStale(episode, now) {
  return countSecondsBetween(episode.updatedAt, now) >= STALE_AFTER_SECONDS;
}

/** Formats elapsed seconds as a stopwatch does: "0:40", "12:05", "26:00:09". */
export function formatStopwatch(secondCount) {
  const { hours, minutes, seconds } = splitSeconds(Math.max(secondCount, 0));
  const padDigits = (count) => String(count).padStart(2, '0');
  const leadingText = hours > 0 ? `${hours}:${padDigits(minutes)}` : minutes;
  return `${leadingText}:${padDigits(seconds)}`;
}

/**
 * @param {object[]} findings The findings that touch today or yesterday, oldest first.
 * @returns {{lastEpisode: object | null, todayCount: number}} lastEpisode is the newest one that
 *   is over, and todayCount sums the counts of those that started today.
 */
export function summarizeTodayEpisodes(findings, today) {
  const episodes = findings.filter((finding) => finding.type === 'episode').reverse();
  const startedToday = episodes.filter((episode) => getDatePart(episode.startAt) === today);
  return {
    lastEpisode: episodes.find((episode) => !episode.isOngoing) ?? null,
    todayCount: countEpisodes(startedToday),
  };
}

/** Returns findings, each with the list of the doses that were recorded on it. */
export function addDoses(findings, doses) {
  const dosesByFindingId = group(doses, (dose) => dose.findingId);
  return findings.map((finding) => ({ ...finding, doses: dosesByFindingId.get(finding.id) ?? [] }));
}

/** Sums the counts of the episodes among findings. */
export function countEpisodes(findings) {
  return sum(findings, (finding) => (finding.type === 'episode' ? finding.episodeCount : 0));
}
