import { formatAnswerCount } from '../../lib/evaluation/formatFigures';

/** Formats the line under a module's label: "Min 1 · max 8 · 28 days". */
export function formatSubtitle(summary, t, leadingText) {
  const archivedText = summary.module.isArchived && t('evaluation.archived');
  return [leadingText, formatAnswerCount(summary, t), archivedText].filter(Boolean).join(' · ');
}
