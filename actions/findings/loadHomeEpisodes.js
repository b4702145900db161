import { getLatestEpisodeDose, listDosesOfEpisodes } from '../../db/doses';
import { listFindingsInRange, listOngoingEpisodes } from '../../db/findings';
import { listMedicines } from '../../db/medicines';
import { addDays } from '../../lib/dates';
import { addDoses, summarizeTodayEpisodes } from '../../lib/episodes/episodeRules';
import { findEpisodeRepeatDose } from '../../lib/medicines/doseForm';

/** Loads the recent episodes, the ongoing ones with their doses, and the dose that one tap repeats. */
export async function loadHomeEpisodes(connection, today) {
  // Yesterday is included, so that a late episode still offers its details the next morning.
  const range = { startDate: addDays(today, -1), endDate: today };
  const summary = summarizeTodayEpisodes(await listFindingsInRange(connection, range), today);
  const ongoing = await listOngoingEpisodes(connection);
  if (ongoing.length === 0) return { ...summary, ongoing, repeatDose: null };

  const findingIds = ongoing.map((episode) => episode.id);
  const medicines = await listMedicines(connection);
  return {
    ...summary,
    ongoing: addDoses(ongoing, await listDosesOfEpisodes(connection, findingIds)),
    repeatDose: findEpisodeRepeatDose(medicines, await getLatestEpisodeDose(connection), today),
  };
}
