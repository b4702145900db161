import { max, sum } from 'd3-array';

import { createDayStrip } from '../charts/createDayStrip';
import { createMonthlyChart } from '../charts/createMonthlyChart';
import { listStripLegendItems } from '../charts/legend';
import { formatRange } from '../dateRanges';
import {
  formatPrecedingPeriod,
  formatRecordedDays,
  listEpisodeFigures,
} from '../evaluation/formatFigures';
import { html } from './html';
import { CONTENT_WIDTH, estimateLineCount, HEADING_HEIGHT, LINE_HEIGHT } from './layout';
import { renderChart, renderLegend } from './renderChart';
import { estimateRowHeight, renderRow, renderSection } from './table';

/**
 * A part of page 1 with an upper estimate of its height.
 * @typedef {{markup: object, height: number}} Block
 */

const MASTHEAD_HEIGHT = 37;
const FACT_COLUMN_WIDTHS = [130, 520];
const TILE = { insetWidth: 23, insetHeight: 22, valueLineHeight: 22, lineHeight: 13 };
const SMALL_FONT_SIZE = 10;
const STRIP_SIZE = { width: CONTENT_WIDTH, height: 54, fontSize: SMALL_FONT_SIZE };
const MONTHLY_SIZE = { width: CONTENT_WIDTH, height: 90, fontSize: SMALL_FONT_SIZE };

function createSmallPrint(text) {
  return {
    markup: html`<p class="small">${text}</p>`,
    height: estimateLineCount(text, CONTENT_WIDTH, SMALL_FONT_SIZE) * LINE_HEIGHT,
  };
}

function createSection(title, blocks) {
  const markups = blocks.map((block) => block.markup);
  return {
    markup: renderSection(title, [markups]),
    height: HEADING_HEIGHT + sum(blocks, (block) => block.height),
  };
}

/** @returns {Block} */
export function createHeader({ evaluation, patientName, conditionLabel, today }, { t, formatter }) {
  const { range, dayCount, recordedDayCount, unsavedDraftCount } = evaluation;
  const drafts =
    unsavedDraftCount > 0 ? ` (${t('report.draftCount', { count: unsavedDraftCount })})` : '';
  const rows = [
    ['patient', patientName],
    ['condition', conditionLabel],
    ['period', formatRange(range, formatter)],
    ['recorded', formatRecordedDays(recordedDayCount, dayCount, t) + drafts],
  ]
    .filter(([, text]) => text)
    .map(([fact, text]) => [
      { text: t(`report.facts.${fact}`), className: 'muted' },
      { text, className: 'strong' },
    ]);
  const createdOn = t('report.createdOn', { date: formatter.formatDate(today, 'medium') });
  return {
    markup: html`<header class="facts">
      <div class="masthead split">
        <h1>${t('report.title')}</h1>
        <p class="small">${createdOn}</p>
      </div>
      ${rows.map((cells) => renderRow(cells, FACT_COLUMN_WIDTHS))}
    </header>`,
    height: MASTHEAD_HEIGHT + sum(rows, (cells) => estimateRowHeight(cells, FACT_COLUMN_WIDTHS)),
  };
}

function formatPrecedingValue({ precedingValue }, t) {
  return precedingValue === null ? '' : t('evaluation.before', { value: precedingValue });
}

function createTiles(figures, t) {
  const textWidth = CONTENT_WIDTH / figures.length - TILE.insetWidth;
  const countLines = (text, fontSize) => (text ? estimateLineCount(text, textWidth, fontSize) : 0);
  const estimateTileHeight = (figure) =>
    TILE.valueLineHeight * countLines(figure.value, 17) +
    TILE.lineHeight * countLines(figure.label, SMALL_FONT_SIZE) +
    TILE.lineHeight * countLines(formatPrecedingValue(figure, t), SMALL_FONT_SIZE);
  const tiles = figures.map(
    (figure) =>
      html`<div class="tile">
        <b>${figure.value}</b>
        <p class="strong">${figure.label}</p>
        <p class="muted">${formatPrecedingValue(figure, t)}</p>
      </div>`,
  );
  return {
    markup: html`<div class="tiles">${tiles}</div>`,
    height: TILE.insetHeight + (max(figures, estimateTileHeight) ?? 0),
  };
}

function createFigureLine(figure, t) {
  const precedingText = figure.precedingValue && ` (${formatPrecedingValue(figure, t)})`;
  const text = `${figure.label}: ${figure.value}${precedingText ?? ''}`;
  return {
    markup: html`<p class="strong">${text}</p>`,
    height: estimateLineCount(text, CONTENT_WIDTH) * LINE_HEIGHT,
  };
}

/** @returns {Block | null} null if there is no episode figure. */
export function createEpisodeFigures(evaluation, localization) {
  const { t } = localization;
  const figures = listEpisodeFigures(evaluation, localization);
  if (figures.length === 0) return null;
  const tileFigures = figures.filter((figure) => figure.hasTile);
  return createSection(t('evaluation.episodes'), [
    createTiles(tileFigures, t),
    ...figures.filter((figure) => !figure.hasTile).map((figure) => createFigureLine(figure, t)),
    ...(evaluation.preceding
      ? [createSmallPrint(formatPrecedingPeriod(evaluation, localization))]
      : []),
  ]);
}

/** @returns {Block} */
export function createStrip(evaluation, localization) {
  const strip = createDayStrip(evaluation, STRIP_SIZE, localization);
  const legendItems = listStripLegendItems(strip, evaluation, localization.t);
  return createSection(localization.t('evaluation.dayByDay'), [
    { markup: renderChart(strip), height: strip.height },
    { markup: renderLegend(legendItems), height: LINE_HEIGHT },
  ]);
}

/** @returns {Block} */
export function createMonthlyBars({ monthlyEpisodes }, localization) {
  const { t } = localization;
  const chart = createMonthlyChart(monthlyEpisodes, MONTHLY_SIZE, localization);
  return createSection(t(`evaluation.monthly.${monthlyEpisodes.figure}`), [
    { markup: renderChart(chart), height: chart.height },
    createSmallPrint(t('evaluation.monthly.caption')),
  ]);
}

/** @returns {Block} */
export function createFootnote(t) {
  const { markup, height } = createSmallPrint(t('report.selfReported'));
  return { markup: html`<div class="footnote">${markup}</div>`, height: height + 10 };
}
