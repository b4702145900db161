import { max } from 'd3-array';
import { html } from './html';
import {
  CELL_PADDING,
  COLUMN_HEADER_HEIGHT,
  estimateLineCount,
  HEADING_HEIGHT,
  LINE_HEIGHT,
  ROW_SPACING,
} from './layout';
import { mapInBatches } from './mapInBatches';

const ROWS_PER_BATCH = 200;

/**
 * A cell is text, text with a CSS class, or markup. Markup on page 1 states its height.
 * @typedef {string | {text: string, className: string} | {markup: object, height?: number}} Cell
 */

/**
 * @typedef {object} Table
 * @property {string} title
 * @property {string} [caption] Not included in the height estimate, so not for page 1.
 * @property {number[]} columnWidths
 * @property {string[]} [columnTitles]
 * @property {Cell[][]} rows
 * @property {boolean} [hasPriority] On page 1, its rows are placed before those of other tables.
 */

function renderCell(cell, width) {
  const content = cell.markup ?? cell.text ?? cell;
  return html`<div class="${cell.className}" style="width:${width}px">${content}</div>`;
}

export function renderRow(cells, columnWidths, className = '') {
  const content = cells.map((cell, index) => renderCell(cell, columnWidths[index]));
  return html`<div class="block"><div class="row ${className}">${content}</div></div>`;
}

/** Keeps the heading on the page of the first block. WebKit ignores break-after: avoid. */
export function renderSection(title, blocks, introduction = null) {
  if (blocks.length === 0) return null;
  return html`<section>
    <div class="block">
      <h2>${title}</h2>
      ${introduction}${blocks[0]}
    </div>
    ${blocks.slice(1)}
  </section>`;
}

function renderCaption(caption) {
  return caption && html`<p class="small">${caption}</p>`;
}

/** @param {Table} table */
export function renderTable({ title, caption, columnWidths, columnTitles, rows }, footer = null) {
  const blocks = rows.map((cells) => renderRow(cells, columnWidths));
  return renderSection(title, footer ? [...blocks, footer] : blocks, [
    renderCaption(caption),
    columnTitles && renderRow(columnTitles, columnWidths, 'columns'),
  ]);
}

/** Renders the row createCells(item) for each of items, and yields between batches of rows. */
export function* renderLongTable({ title, caption, columnWidths }, items, createCells) {
  const blocks = yield* mapInBatches(items, ROWS_PER_BATCH, (item) =>
    renderRow(createCells(item), columnWidths),
  );
  return renderSection(title, blocks, renderCaption(caption));
}

export function estimateRowHeight(cells, columnWidths) {
  const estimateCellHeight = (cell, index) =>
    cell.height ??
    estimateLineCount(cell.text ?? cell, columnWidths[index] - CELL_PADDING) * LINE_HEIGHT;
  return max(cells, estimateCellHeight) + ROW_SPACING;
}

export function getTableHeaderHeight(table) {
  return HEADING_HEIGHT + (table.columnTitles ? COLUMN_HEADER_HEIGHT : 0);
}
