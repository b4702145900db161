import { formatStatistics, listLabeledCounts } from '../evaluation/formatFigures';
import { formatModuleTitle } from './summaryTables';
import { renderTable } from './table';

function renderNumbers(title, summaries, countColumn, localization) {
  const { t } = localization;
  return renderTable({
    title,
    columnWidths: [290, 100, 100, 100, 60],
    columnTitles: ['item', 'min', 'mean', 'max', countColumn].map((column) =>
      t(`report.columns.${column}`),
    ),
    rows: summaries
      .filter(({ kind }) => kind === 'numeric')
      .map((summary) => {
        const { min, mean, max } = formatStatistics(summary, localization);
        return [
          formatModuleTitle(summary.module, t),
          min,
          { text: mean, className: 'strong' },
          max,
          String(summary.points.length),
        ];
      }),
  });
}

function createCountTable(title, summaries, countColumn, localization) {
  return {
    title,
    columnWidths: [200, 390, 60],
    columnTitles: ['item', 'frequency', countColumn].map((column) =>
      localization.t(`report.columns.${column}`),
    ),
    rows: summaries
      .filter(({ kind }) => kind === 'counts')
      .map((summary) => [
        summary.module.label,
        listLabeledCounts(summary, localization)
          .map(({ label, count }) => `${label}:\u00A0${count}`)
          .join(' · '),
        String(summary.points.length),
      ]),
  };
}

/** Counts the answers to the episode questions, such as body sites or seizure types. */
export function createDetailTable({ detailSummaries }, localization) {
  const title = localization.t('evaluation.episodeDetails');
  return createCountTable(title, detailSummaries, 'answers', localization);
}

export function renderStatistics(evaluation, localization) {
  const { moduleSummaries, detailSummaries } = evaluation;
  const { t } = localization;
  return [
    renderNumbers(t('report.dailyValues'), moduleSummaries, 'days', localization),
    renderTable(createCountTable(t('report.dailyAnswers'), moduleSummaries, 'days', localization)),
    renderTable(createDetailTable(evaluation, localization)),
    renderNumbers(t('report.episodeValues'), detailSummaries, 'answers', localization),
  ];
}
