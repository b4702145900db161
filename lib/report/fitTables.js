import { sum } from 'd3-array';
import { LINE_HEIGHT } from './layout';
import { estimateRowHeight, getTableHeaderHeight } from './table';

/**
 * Decides how many leading rows of each table fit into availableHeight. The tables take one row
 * each in turn, so a long table cannot displace the others. Every table keeps its heading, and
 * one that is cut keeps a line that refers to the rest.
 * @param {import('./table').Table[]} tables Each has at least one row.
 * @returns {{rowCounts: number[], remainingHeight: number}}
 */
export function fitTables(tables, availableHeight) {
  const rowCounts = tables.map(() => 0);
  let remainingHeight =
    availableHeight - sum(tables, (table) => getTableHeaderHeight(table) + LINE_HEIGHT);

  function addNextRow({ rows, columnWidths }, tableIndex) {
    const rowIndex = rowCounts[tableIndex];
    if (rowIndex === rows.length) return false;
    const releasedHeight = rowIndex === rows.length - 1 ? LINE_HEIGHT : 0;
    const addedHeight = estimateRowHeight(rows[rowIndex], columnWidths) - releasedHeight;
    if (addedHeight > remainingHeight) return false;
    remainingHeight -= addedHeight;
    rowCounts[tableIndex] += 1;
    return true;
  }

  tables.forEach((table, tableIndex) => {
    if (table.hasPriority) table.rows.forEach(() => addNextRow(table, tableIndex));
  });
  let hasAddedRow = true;
  while (hasAddedRow) hasAddedRow = tables.map(addNextRow).includes(true);
  return { rowCounts, remainingHeight };
}
