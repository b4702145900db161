import { groups } from 'd3-array';

import { formatFlaggedLabValue } from '../evaluation/formatFigures';
import { formatFindingDuration } from '../findings/formatFindingDuration';
import { formatRelativeTime } from '../findings/formatRelativeTime';
import { formatLabRange } from '../labs/formatLabValue';
import { getLabFlag, isOutOfRange } from '../labs/getLabFlag';
import { formatDose } from '../medicines/formatDosage';
import { countSecondsBetween, getDatePart, getTimePart } from '../timestamps';
import { formatValue } from '../values/formatValue';
import { html } from './html';
import { renderLongTable, renderTable } from './table';

const MAX_FINDINGS_IN_FULL = 60;

function joinMarkup(parts, separator) {
  return parts.map((part, index) => (index === 0 ? part : [separator, part]));
}

function listFacts(finding, { t, formatter }) {
  const { episodeCount, startAt, endAt, isOngoing, severity, doseCount } = finding;
  return [
    episodeCount > 1 && `×${episodeCount}`,
    endAt !== null && formatFindingDuration(countSecondsBetween(startAt, endAt), { t, formatter }),
    isOngoing && t('report.finding.ongoing'),
    severity !== null && t('report.finding.severity', { severity }),
    doseCount > 0 && t('report.finding.treated'),
  ].filter(Boolean);
}

function formatDoses({ doses, startAt }, { t, formatter }) {
  const texts = doses.map((dose) => {
    const details = [
      formatRelativeTime(dose.takenAt, startAt, formatter),
      dose.lotNumber && t('medicines.lot', { lotNumber: dose.lotNumber }),
    ];
    return `${formatDose(dose, formatter)} (${details.filter(Boolean).join(', ')})`;
  });
  return texts.join(' · ');
}

function renderLabValues({ labValues }, localization) {
  const parts = labValues.map((labValue) => {
    const labPoint = { ...labValue, flag: getLabFlag(labValue) };
    const text = `${labValue.name} ${formatFlaggedLabValue(labPoint, localization)}`;
    const range = formatLabRange(labValue, localization.formatter);
    const className = isOutOfRange(labPoint) ? 'flagged' : '';
    return html`<span class="lab"
      ><span class="${className}">${text}</span>${range && ` (${range})`}</span
    >`;
  });
  return joinMarkup(parts, ' · ');
}

function createFullRow(finding, detailModules, localization) {
  const { t, formatter } = localization;
  const facts = [t(`findings.types.${finding.type}`), ...listFacts(finding, localization)];
  const details = detailModules
    .filter((module) => finding.values[module.id] !== undefined)
    .map(
      (module) =>
        `${module.label}: ${formatValue(module, finding.values[module.id], { t, formatter })}`,
    );
  const markup = html`<p>
      <b>${finding.title}</b> <span class="muted">· ${facts.join(' · ')}</span>
    </p>
    <p>${details.join(' · ')}</p>
    <p>${formatDoses(finding, localization)}</p>
    <p>${renderLabValues(finding, localization)}</p>
    <p class="note muted">${finding.description}</p>`;
  return [formatter.formatTimestamp(finding.startAt, 'medium'), { markup }];
}

function renderCompactFinding(finding, localization) {
  const facts = listFacts(finding, localization);
  return [
    localization.formatter.formatTime(getTimePart(finding.startAt)),
    facts.length > 0 && ` (${facts.join(', ')})`,
    finding.doses.length > 0 && html` <b>${formatDoses(finding, localization)}</b>`,
    finding.labValues.length > 0 && [' ', renderLabValues(finding, localization)],
    finding.description !== '' && html` <i>${finding.description}</i>`,
  ];
}

/** Creates one row for the findings of one date, which names each distinct title once. */
function createCompactRow([date, findings], localization) {
  const lines = groups([...findings].reverse(), (finding) => finding.title).map(
    ([title, group]) => {
      const parts = group.map((finding) => renderCompactFinding(finding, localization));
      return html`<p><b>${title}</b> ${joinMarkup(parts, ' · ')}</p>`;
    },
  );
  return [
    { text: localization.formatter.formatDate(date, 'medium'), className: 'compact' },
    { markup: lines, className: 'compact' },
  ];
}

/** Yields between batches of rows, and returns the markup. */
export function* renderFindings({ findings, detailSummaries }, localization) {
  const { t } = localization;
  const title = t('report.findings', { findingCount: findings.length });
  if (findings.length <= MAX_FINDINGS_IN_FULL) {
    const detailModules = detailSummaries.map((summary) => summary.module);
    const rows = findings.map((finding) => createFullRow(finding, detailModules, localization));
    return renderTable({ title, columnWidths: [145, 505], rows });
  }
  return yield* renderLongTable(
    { title, caption: t('report.compactCaption'), columnWidths: [80, 570] },
    groups(findings, (finding) => getDatePart(finding.startAt)),
    (group) => createCompactRow(group, localization),
  );
}
