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

/** Renders the leading rows that fit. The statistics section has all rows of these tables. */
function renderSpareTables(tables, availableHeight) {
  const { rowCounts } = fitTables(tables, availableHeight);
  return tables.map((table, index) =>
    renderTable({ ...table, rows: table.rows.slice(0, rowCounts[index]) }),
  );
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
      ? [createDetailTable(evaluation, localization), ...symptomTables].filter(hasRows)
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
      ${renderSpareTables(spareTables, spareHeight)}
      ${tables.map((table, index) => renderFittingRows(table, rowCounts[index], referenceKey, t))}
      ${footnote.markup}
    </div>`,
    overflow: [
      ...continuations.map((table) => renderTable(table)),
      fittingBars ? null : bars?.markup,
    ],
  };
}
