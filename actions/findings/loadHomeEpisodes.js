import { getLatestEpisodeDose, listDosesOfEpisodes } from '../../db/doses';
import { listFindingsInRange, listOngoingEpisodes } from '../../db/findings';
import { listMedicines } from '../../db/medicines';
import { awaitProperties } from '../../lib/awaitProperties';
import { addDays } from '../../lib/dates';
import { addDoses, summarizeTodayEpisodes } from '../../lib/episodes/episodeRules';
import { findEpisodeRepeatDose } from '../../lib/medicines/doseForm';

/** Loads the recent episodes, the ongoing ones with their doses, and the dose that one tap repeats. */
export async function loadHomeEpisodes(connection, today) {
  // Yesterday is included, so that a late episode still offers its details the next morning.
  const range = { startDate: addDays(today, -1), endDate: today };
  const { findings, ongoing } = await awaitProperties({
    findings: listFindingsInRange(connection, range),
    ongoing: listOngoingEpisodes(connection),
  });
  const summary = summarizeTodayEpisodes(findings, today);
  if (ongoing.length === 0) return { ...summary, ongoing, repeatDose: null };

  const findingIds = ongoing.map((episode) => episode.id);
  const { medicines, doses, latestDose } = await awaitProperties({
    medicines: listMedicines(connection),
    doses: listDosesOfEpisodes(connection, findingIds),
    latestDose: getLatestEpisodeDose(connection),
  });
  return {
    ...summary,
    ongoing: addDoses(ongoing, doses),
    repeatDose: findEpisodeRepeatDose(medicines, latestDose, today),
  };
}
