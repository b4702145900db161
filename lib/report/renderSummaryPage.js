import { sum } from 'd3-array';
import { fitTables } from './fitTables';
import { html } from './html';
import { SUMMARY_PAGE_HEIGHTS } from './layout';
import { createDetailTable } from './renderStatistics';
import {
  createEpisodeFigures,
  createFootnote,
  createHeader,
  createMonthlyBars,
  createStrip,
} from './summaryBlocks';
import {
  createChangeTable,
  createLabTable,
  createMedicineTable,
  createQuestionTable,
  createSymptomTable,
} from './summaryTables';
import { renderTable } from './table';

// Counts of answers say little about fewer episodes, so the symptoms get the spare room first.
const MIN_EPISODES_FOR_LEADING_DETAILS = 5;

const hasRows = (table) => table.rows.length > 0;

function renderFittingRows(table, rowCount, referenceKey, t) {
  const omittedCount = table.rows.length - rowCount;
  const footer =
    omittedCount > 0 && html`<p class="strong">${t(referenceKey, { rowCount: omittedCount })}</p>`;
  return renderTable({ ...table, rows: table.rows.slice(0, rowCount) }, footer);
}

function listContinuations(tables, rowCounts, t) {
  return tables
    .map((table, index) => ({
      ...table,
      title: t('report.continued', { title: table.title }),
      rows: table.rows.slice(rowCounts[index]),
    }))
    .filter(hasRows);
}

function fitsOnOnePage(tables, pageHeight) {
  const { rowCounts } = fitTables(tables, pageHeight);
  return tables.every((table, index) => table.rows.length === rowCounts[index]);
}

function listSpareTables(evaluation, symptomTables, localization) {
  const detailTable = createDetailTable(evaluation, localization);
  const leadsWithDetails = evaluation.episodes.episodeCount >= MIN_EPISODES_FOR_LEADING_DETAILS;
  const tables = leadsWithDetails
    ? [detailTable, ...symptomTables]
    : [...symptomTables, detailTable];
  return tables.filter(hasRows);
}

/** Fills availableHeight table by table. The statistics section has all rows of these tables. */
function renderSpareTables([table, ...laterTables], availableHeight, t) {
  if (!table) return [];
  const {
    rowCounts: [rowCount],
    remainingHeight,
  } = fitTables([table], availableHeight);
  if (rowCount === 0) return [];
  return [
    renderFittingRows(table, rowCount, 'report.moreFrom', t),
    ...renderSpareTables(laterTables, remainingHeight, t),
  ];
}

/**
 * Fills page 1 up to the height of the paper.
 * @param {import('./buildReportHtml').Report} report
 * @returns {{page: object, overflow: object[]}} overflow is the markup that opens page 2.
 */
export function renderSummaryPage(report, localization) {
  const { evaluation, paperSize, hasSection } = report;
  const { t } = localization;
  const header = createHeader(report, localization);
  const figures = createEpisodeFigures(evaluation, localization);
  const strip = createStrip(evaluation, localization);
  const footnote = createFootnote(t);
  const fixedHeight = sum([header, figures, strip, footnote], (block) => block?.height);

  const symptomTables = hasSection('statistics')
    ? [createSymptomTable(evaluation, localization)].filter(hasRows)
    : [];
  const leadsWithSymptoms = !evaluation.episodes?.episodeDayCount;
  const spareTables =
    !leadsWithSymptoms && hasSection('statistics')
      ? listSpareTables(evaluation, symptomTables, localization)
      : [];
  const tables = [
    ...(leadsWithSymptoms ? symptomTables : []),
    createMedicineTable(evaluation, localization),
    createChangeTable(evaluation, localization),
    createLabTable(evaluation, localization),
    createQuestionTable(report.questions, t),
  ].filter(hasRows);
  const pageHeight = SUMMARY_PAGE_HEIGHTS[paperSize];
  const { rowCounts, remainingHeight } = fitTables(tables, pageHeight - fixedHeight);
  const continuations = listContinuations(tables, rowCounts, t);
  const referenceKey = fitsOnOnePage(continuations, pageHeight) ? 'report.more' : 'report.moreFrom';

  const hasBars = evaluation.monthlyEpisodes !== null && hasSection('charts');
  const bars = hasBars ? createMonthlyBars(evaluation, localization) : null;
  const fittingBars = bars?.height <= remainingHeight ? bars : null;
  const spareHeight = remainingHeight - (fittingBars?.height ?? 0);

  return {
    page: html`<div class="summary">
      ${[header, figures, strip, fittingBars].map((block) => block?.markup)}
      ${renderSpareTables(spareTables, spareHeight, t)}
      ${tables.map((table, index) => renderFittingRows(table, rowCounts[index], referenceKey, t))}
      ${footnote.markup}
    </div>`,
    overflow: [
      ...continuations.map((table) => renderTable(table)),
      fittingBars ? null : bars?.markup,
    ],
  };
}
