import { formatDay } from '../evaluation/formatFigures';
import { renderTable } from './table';

function renderDatedList(title, points, range, formatter) {
  const rows = points.map(({ dayIndex, value }) => [
    formatDay(range, dayIndex, formatter),
    { text: value, className: 'note' },
  ]);
  return renderTable({ title, columnWidths: [100, 550], rows: rows.reverse() });
}

/** Renders the answers to text modules and the entries' notes, newest first. */
export function renderNotes({ range, moduleSummaries, detailSummaries, notes }, { t, formatter }) {
  const textLists = [...moduleSummaries, ...detailSummaries]
    .filter(({ kind }) => kind === 'text')
    .map(({ module, points }) => renderDatedList(module.label, points, range, formatter));
  return [...textLists, renderDatedList(t('report.notes'), notes, range, formatter)];
}
