import { MAX_EPISODE_COUNT } from '../../constants/findingLimits';
import { getFinding, listOngoingEpisodes, upsertFinding } from '../../db/findings';
import { createFinding } from '../../lib/findings/createFinding';
import { countSecondsBetween, getCurrentTimestamp } from '../../lib/timestamps';

// A write finishes faster than a double tap, so a pending flag alone cannot reject the second tap.
const DOUBLE_TAP_SECONDS = 2;

/** Stores an ongoing episode that starts now, and returns it. */
export function startEpisode({ database, clock, createId }, title) {
  const startAt = getCurrentTimestamp(clock);
  return database.write(async (connection) => {
    const duplicate = (await listOngoingEpisodes(connection)).find(
      (episode) => Math.abs(countSecondsBetween(episode.startAt, startAt)) <= DOUBLE_TAP_SECONDS,
    );
    if (duplicate) return duplicate;

    const id = createId();
    const episode = createFinding({ id, type: 'episode', title, startAt, isOngoing: true });
    await upsertFinding(connection, episode);
    return episode;
  });
}

/** Applies getChanges(episode, now) to the stored episode, and returns the result. */
function updateEpisode({ database, clock }, findingId, getChanges) {
  const now = getCurrentTimestamp(clock);
  return database.write(async (connection) => {
    const episode = await getFinding(connection, findingId);
    if (episode === null) throw new Error(`No finding has findingId ${findingId}`);
    const updatedEpisode = { ...episode, ...getChanges(episode, now), updatedAt: now };
    await upsertFinding(connection, updatedEpisode);
    return updatedEpisode;
  });
}

export function endEpisode(services, findingId) {
  return updateEpisode(services, findingId, ({ startAt, endAt }, now) => ({
    isOngoing: false,
    // now precedes startAt if the device clock was set back.
    endAt: endAt ?? (countSecondsBetween(startAt, now) < 0 ? startAt : now),
  }));
}

export function endEpisodeAtUnknownTime(services, findingId) {
  return updateEpisode(services, findingId, () => ({ isOngoing: false }));
}

/** Marks an episode as ongoing now. This undoes an end, and resets isEpisodeStale. */
export function continueEpisode(services, findingId) {
  return updateEpisode(services, findingId, () => ({ isOngoing: true, endAt: null }));
}

export function changeEpisodeCount(services, findingId, difference) {
  return updateEpisode(services, findingId, ({ episodeCount }) => ({
    episodeCount: Math.min(episodeCount + difference, MAX_EPISODE_COUNT),
  }));
}
