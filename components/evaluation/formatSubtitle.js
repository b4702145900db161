import { formatAnswerCount } from '../../lib/evaluation/formatFigures';

/** Joins the truthy facts so that a line breaks only between two of them. */
export function joinFacts(facts) {
  return facts
    .filter(Boolean)
    .map((fact) => fact.replaceAll(' ', '\u00A0'))
    .join('\u00A0· ');
}

/** Formats the line under a module's label: "Min 1 · max 8 · 28 days". statistics is optional. */
export function formatSubtitle(summary, t, statistics) {
  return joinFacts([
    statistics && t('evaluation.min', statistics),
    statistics && t('evaluation.max', statistics),
    formatAnswerCount(summary, t),
    summary.module.isArchived && t('evaluation.archived'),
  ]);
}
