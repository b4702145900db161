const SUMMARY_ORDER = ['numeric', 'time', 'counts', 'text'];

function listSummaryItems(summaries) {
  return SUMMARY_ORDER.flatMap((kind) => summaries.filter((summary) => summary.kind === kind)).map(
    (summary, index) => ({
      key: summary.module.id,
      type: summary.kind,
      summary,
      hasLegend: index === 0,
    }),
  );
}

function addHeading(titleKey, items) {
  return items.length === 0 ? [] : [{ key: titleKey, type: 'heading', titleKey }, ...items];
}

/**
 * Flattens an evaluation into the rows of a virtualized list. The properties of an item besides
 * key and type are the props of its component.
 */
export function listScreenItems(evaluation) {
  const { monthlyEpisodes, medicineChanges, labSeries, findings } = evaluation;
  const singleTypes = ['headlines', 'overview', monthlyEpisodes && 'monthly'].filter(Boolean);
  return [
    ...singleTypes.map((type) => ({ key: type, type })),
    ...listSummaryItems(evaluation.moduleSummaries),
    ...(medicineChanges.length > 0 ? [{ key: 'medicineChanges', type: 'medicineChanges' }] : []),
    ...addHeading(
      'evaluation.labs.title',
      labSeries.map((series) => ({ key: series.key, type: 'lab', series })),
    ),
    ...addHeading('evaluation.episodeDetails', listSummaryItems(evaluation.detailSummaries)),
    ...addHeading(
      'evaluation.timeline',
      findings.map((finding) => ({ key: finding.id, type: 'finding', finding })),
    ),
  ];
}
