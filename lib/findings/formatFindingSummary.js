import { countSecondsBetween } from '../timestamps';
import { formatFindingDuration } from './formatFindingDuration';

/** Formats the line under a finding's title: "12 Jan, 06:40 · lasted 14 h · 2 photos". */
export function formatFindingSummary(finding, dateStyle, { t, formatter }) {
  const { startAt, endAt, attachments } = finding;
  const parts = [formatter.formatTimestamp(startAt, dateStyle)];
  if (endAt !== null) {
    const duration = formatFindingDuration(countSecondsBetween(startAt, endAt), { t, formatter });
    parts.push(t('findings.row.lasted', { duration }));
  }
  if (attachments.length > 0) parts.push(t('findings.row.photos', { count: attachments.length }));
  return parts.join(' · ');
}
