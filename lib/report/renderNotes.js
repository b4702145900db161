import { formatDay } from '../evaluation/formatFigures';
import { renderLongTable } from './table';

function renderDatedList(title, points, range, formatter) {
  return renderLongTable(
    { title, columnWidths: [100, 550] },
    [...points].reverse(),
    ({ dayIndex, value }) => [
      formatDay(range, dayIndex, formatter),
      { text: value, className: 'note' },
    ],
  );
}

/** Renders the answers to text modules and the entries' notes, newest first, and yields meanwhile. */
export function* renderNotes({ range, moduleSummaries, detailSummaries, notes }, { t, formatter }) {
  const lists = [];
  for (const { kind, module, points } of [...moduleSummaries, ...detailSummaries]) {
    if (kind === 'text') lists.push(yield* renderDatedList(module.label, points, range, formatter));
  }
  return [...lists, yield* renderDatedList(t('report.notes'), notes, range, formatter)];
}
