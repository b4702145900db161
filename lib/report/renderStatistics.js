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

function renderCounts(title, summaries, countColumn, localization) {
  return renderTable({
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
  });
}

export function renderStatistics({ moduleSummaries, detailSummaries }, localization) {
  const { t } = localization;
  return [
    renderNumbers(t('report.dailyValues'), moduleSummaries, 'days', localization),
    renderCounts(t('report.dailyAnswers'), moduleSummaries, 'days', localization),
    renderCounts(t('evaluation.episodeDetails'), detailSummaries, 'answers', localization),
    renderNumbers(t('report.episodeValues'), detailSummaries, 'answers', localization),
  ];
}
