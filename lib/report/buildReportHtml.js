import { formatRange } from '../dateRanges';
import { applyExclusions } from './applyExclusions';
import { html } from './html';
import { renderCharts } from './renderCharts';
import { renderFindings } from './renderFindings';
import { renderNotes } from './renderNotes';
import { renderStatistics } from './renderStatistics';
import { renderSummaryPage } from './renderSummaryPage';
import { STYLE_SHEET } from './styleSheet';

/**
 * Everything that the report can contain. The research identity is not part of it.
 * @typedef {object} ReportInput
 * @property {import('../evaluation/evaluateRecords').Evaluation} evaluation Its lab series have
 *   their previous values.
 * @property {string} patientName
 * @property {string | null} conditionLabel
 * @property {string[]} questions
 * @property {{moduleIds: string[], sectionIds: string[]}} exclusions
 * @property {'a4' | 'letter'} paperSize
 * @property {string} today
 */

/** @typedef {ReportInput & {hasSection: (sectionId: string) => boolean}} Report */

/**
 * A report of years takes seconds on a phone, so this yields wherever its caller may pause.
 * @param {ReportInput} input
 * @param {import('../evaluation/formatFigures').Localization} localization
 * @returns {Generator<void, string>} Returns a complete HTML document without scripts or external resources.
 */
export function* buildReportHtml(input, localization) {
  const { t, formatter } = localization;
  const evaluation = applyExclusions(input.evaluation, input.exclusions);
  const hasSection = (sectionId) => !input.exclusions.sectionIds.includes(sectionId);
  const { page, overflow } = renderSummaryPage({ ...input, evaluation, hasSection }, localization);
  const statistics = hasSection('statistics') && renderStatistics(evaluation, localization);
  yield;
  const charts = hasSection('charts') && (yield* renderCharts(evaluation, localization));
  const findings = yield* renderFindings(evaluation, localization);
  const notes = yield* renderNotes(evaluation, localization);
  const details = [overflow, statistics, charts, findings, notes].flat().filter(Boolean);

  return String(
    html`<!doctype html>
      <html lang="${formatter.language}">
        <head>
          <meta charset="utf-8" />
          <title>${t('report.title')}, ${formatRange(evaluation.range, formatter)}</title>
          ${STYLE_SHEET}
        </head>
        <body>
          ${page} ${details.length > 0 && html`<div class="details">${details}</div>`}
        </body>
      </html>`,
  );
}
