import { listEpisodeFigures } from './formatFigures';

const HEADLINE_COUNT = 3;
const NAMED_LAB_COUNT = 2;

function listEpisodeHeadlines(evaluation, localization) {
  const { t } = localization;
  const { episodes, recordedDayCount } = evaluation;
  if (episodes === null) return [];
  // The first figure is the episode count, or the episode days where the count is unknown.
  const [{ id, value, precedingValue }] = listEpisodeFigures(evaluation, localization);
  return [
    {
      value,
      label: t(`evaluation.tiles.${id}`, { count: episodes[id] }),
      detail: precedingValue && t('evaluation.before', { value: precedingValue }),
    },
    {
      value: String(episodes.freeDayCount),
      label: t('evaluation.tiles.freeDayCount', { count: episodes.freeDayCount }),
      detail: t('evaluation.tiles.ofRecorded', { recordedDayCount }),
    },
  ];
}

function listLabHeadlines({ labSeries }, t) {
  const names = labSeries.filter((series) => series.flaggedCount > 0).map(({ name }) => name);
  if (names.length === 0) return [];
  const ellipsis = names.length > NAMED_LAB_COUNT ? ['…'] : [];
  return [
    {
      value: String(names.length),
      label: t('evaluation.tiles.flaggedLabs', { count: names.length }),
      detail: [...names.slice(0, NAMED_LAB_COUNT), ...ellipsis].join(', '),
    },
  ];
}

/**
 * Picks the figures for the tiles at the top of the Evaluation tab.
 * @returns {{value: string, label: string, detail?: string | null}[]}
 */
export function listHeadlines(evaluation, localization) {
  const { t } = localization;
  const { recordedDayCount, dayCount, findings } = evaluation;
  return [
    ...listEpisodeHeadlines(evaluation, localization),
    ...listLabHeadlines(evaluation, t),
    {
      value: String(recordedDayCount),
      label: t('evaluation.tiles.recordedDays', { count: recordedDayCount }),
      detail: t('evaluation.tiles.ofDays', { dayCount }),
    },
    {
      value: String(findings.length),
      label: t('evaluation.tiles.findings', { count: findings.length }),
    },
  ].slice(0, HEADLINE_COUNT);
}
