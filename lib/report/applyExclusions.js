import { isEpisodeModule } from '../evaluation/dayStates';

/** @typedef {import('../evaluation/evaluateRecords').Evaluation} Evaluation */

/** Applies changeEpisodes to the episode figures of the period and of the preceding period. */
function mapEpisodes(evaluation, changeEpisodes) {
  const { episodes, preceding } = evaluation;
  return {
    ...evaluation,
    episodes: episodes && changeEpisodes(episodes),
    preceding: preceding && { ...preceding, episodes: changeEpisodes(preceding.episodes) },
  };
}

function filterSummaries(evaluation, isIncluded) {
  return {
    ...evaluation,
    moduleSummaries: evaluation.moduleSummaries.filter(isIncluded),
    detailSummaries: evaluation.detailSummaries.filter(isIncluded),
  };
}

// Recomputing the days without an excluded module would report its episode days as free days,
// so the report omits every figure that is based on days.
function removeEpisodeDays(evaluation) {
  const dayStates = evaluation.dayStates.map(() => 'unrecorded');
  for (const dayIndex of evaluation.recordedDayIndexes) dayStates[dayIndex] = 'free';
  const { monthlyEpisodes } = evaluation;
  return {
    ...mapEpisodes(evaluation, (episodes) => ({
      ...episodes,
      episodeDayCount: null,
      freeDayCount: null,
      longestFreeRun: null,
    })),
    dayStates,
    monthlyEpisodes: monthlyEpisodes?.figure === 'episodeCount' ? monthlyEpisodes : null,
  };
}

function removeModules(evaluation, moduleIds) {
  const isIncluded = ({ module }) => !moduleIds.includes(module.id);
  const removesEpisodeModule = evaluation.episodeModuleIds.some((id) => moduleIds.includes(id));
  return mapEpisodes(
    filterSummaries(removesEpisodeModule ? removeEpisodeDays(evaluation) : evaluation, isIncluded),
    (episodes) => ({ ...episodes, tallies: episodes.tallies.filter(isIncluded) }),
  );
}

const SECTION_REMOVERS = {
  episodes: (evaluation) => ({
    ...filterSummaries(
      removeEpisodeDays(evaluation),
      ({ module }) => module.scope === 'daily' && !isEpisodeModule(module),
    ),
    episodes: null,
    monthlyEpisodes: null,
    findings: evaluation.findings.filter((finding) => finding.type !== 'episode'),
  }),
  medicines: (evaluation) => ({
    ...mapEpisodes(evaluation, (episodes) => ({ ...episodes, treatedCount: null })),
    currentMedicines: [],
    medicineChanges: [],
    findings: evaluation.findings.map((finding) => ({ ...finding, doseCount: 0, doses: [] })),
  }),
  labs: (evaluation) => ({
    ...evaluation,
    labSeries: [],
    findings: evaluation.findings
      .filter((finding) => finding.type !== 'lab')
      .map((finding) => ({ ...finding, labValues: [] })),
  }),
  findings: (evaluation) => ({ ...evaluation, findings: [] }),
  notes: (evaluation) => ({
    ...filterSummaries(evaluation, (summary) => summary.kind !== 'text'),
    notes: [],
    findings: evaluation.findings.map((finding) => ({ ...finding, description: '' })),
  }),
};

/**
 * Removes the excluded data before rendering, so that no part of the report can show it. The
 * sections 'statistics' and 'charts' are two views of the same data and remove none.
 * @param {Evaluation} evaluation
 * @param {{moduleIds: string[], sectionIds: string[]}} exclusions
 * @returns {Evaluation}
 */
export function applyExclusions(evaluation, { moduleIds, sectionIds }) {
  return Object.entries(SECTION_REMOVERS)
    .filter(([sectionId]) => sectionIds.includes(sectionId))
    .reduce(
      (result, [, removeSection]) => removeSection(result),
      removeModules(evaluation, moduleIds),
    );
}
