import { createLabChart } from '../charts/createLabChart';
import { createModuleChart } from '../charts/createModuleChart';
import { listLegendItems } from '../charts/legend';
import {
  formatAnswerCount,
  formatFlaggedLabValue,
  formatStatistics,
} from '../evaluation/formatFigures';
import { html } from './html';
import { CONTENT_WIDTH } from './layout';
import { mapInBatches } from './mapInBatches';
import { renderChart, renderLegend } from './renderChart';
import { formatModuleTitle } from './summaryTables';
import { renderSection } from './table';

const CHART_SIZE = { width: CONTENT_WIDTH, height: 108, fontSize: 10 };

function renderFigure({ title, caption, chart }) {
  return html`<div class="block figure">
    <div class="split">
      <p class="strong">${title}</p>
      <p class="small">${caption}</p>
    </div>
    ${renderChart(chart)}
  </div>`;
}

function renderFigures(title, figures, t) {
  const charts = figures.map((figure) => figure.chart);
  return renderSection(title, figures.map(renderFigure), renderLegend(listLegendItems(charts, t)));
}

function appendUnit(title, unit) {
  return unit ? `${title} (${unit})` : title;
}

function createModuleFigure(summary, evaluation, localization) {
  const { t } = localization;
  const answerCount = formatAnswerCount(summary, t);
  return {
    title: appendUnit(formatModuleTitle(summary.module, t), summary.module.unit),
    caption:
      summary.kind === 'numeric'
        ? t('report.chartCaption', { ...formatStatistics(summary, localization), answerCount })
        : answerCount,
    chart: createModuleChart(summary, evaluation, CHART_SIZE, localization),
  };
}

function createLabFigure(series, evaluation, localization) {
  const value = formatFlaggedLabValue(series.latest, localization);
  return {
    title: appendUnit(series.name, series.unit),
    caption: localization.t('report.labCaption', { value, valueCount: series.points.length }),
    chart: createLabChart(series, evaluation, CHART_SIZE, localization),
  };
}

/** Yields after each chart, and returns the markup. */
export function* renderCharts(evaluation, localization) {
  const { t } = localization;
  const summaries = [
    ...evaluation.moduleSummaries.filter(({ kind }) => kind === 'numeric' || kind === 'time'),
    ...evaluation.detailSummaries.filter(({ kind }) => kind === 'time'),
  ];
  const moduleFigures = yield* mapInBatches(summaries, 1, (summary) =>
    createModuleFigure(summary, evaluation, localization),
  );
  // A single value is no trend, and the table on page 1 has it.
  const trends = evaluation.labSeries.filter(({ points }) => points.length > 1);
  const labFigures = yield* mapInBatches(trends, 1, (series) =>
    createLabFigure(series, evaluation, localization),
  );
  return [
    renderFigures(t('report.charts'), moduleFigures, t),
    renderFigures(t('report.labTrends'), labFigures, t),
  ];
}
