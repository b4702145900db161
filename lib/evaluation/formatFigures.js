import { formatRange } from '../dateRanges';
import { addDays } from '../dates';
import { formatFindingDuration } from '../findings/formatFindingDuration';
import { formatLabValue } from '../labs/formatLabValue';
import { isOutOfRange } from '../labs/getLabFlag';
import { formatDosage } from '../medicines/formatDosage';
import { formatValue } from '../values/formatValue';

/** @typedef {{t: Function, formatter: object}} Localization */

export const FLAG_ARROWS = { above: '↑', below: '↓' };

const EPISODE_FIGURES = [
  'episodeCount',
  'episodeDayCount',
  'freeDayCount',
  'longestFreeRun',
  'medianDuration',
  'longestDuration',
  'treatedCount',
];

function formatFigure(figure, value, { t, formatter }) {
  if (value === null) return '–';
  if (figure === 'medianDuration' || figure === 'longestDuration')
    return formatFindingDuration(Math.round(value * 60), { t, formatter });
  if (figure === 'longestFreeRun') return t('evaluation.dayCount', { count: value });
  return formatter.formatNumber(value);
}

/**
 * Lists the episode figures that the records determine, as text.
 * @returns {{id: string, label: string, value: string, precedingValue: string | null,
 *   hasTile: boolean}[]} precedingValue is null without a preceding period. The report prints a
 *   figure without a tile as a line.
 */
export function listEpisodeFigures({ episodes, preceding }, localization) {
  if (episodes === null) return [];
  const figures = EPISODE_FIGURES.map((id) => ({
    id,
    label: localization.t(`evaluation.figures.${id}`),
    hasTile: id !== 'longestDuration',
    getValue: (summary) => summary[id],
  }));
  const tallies = episodes.tallies.map(({ module }, index) => ({
    id: module.id,
    label: localization.t('evaluation.figures.tally', { label: module.label }),
    hasTile: false,
    getValue: (summary) => summary.tallies[index].total,
  }));
  return [...figures, ...tallies]
    .filter(({ getValue }) => getValue(episodes) !== null)
    .map(({ getValue, ...figure }) => ({
      ...figure,
      value: formatFigure(figure.id, getValue(episodes), localization),
      precedingValue:
        preceding && formatFigure(figure.id, getValue(preceding.episodes), localization),
    }));
}

/** Formats "75 of 86 days". */
export function formatRecordedDays(recordedDayCount, dayCount, t) {
  return t('evaluation.recordedDays', { recordedDayCount, count: dayCount });
}

export function formatPrecedingPeriod({ preceding, dayCount }, { t, formatter }) {
  return t('evaluation.precedingPeriod', {
    range: formatRange(preceding.range, formatter),
    recordedDays: formatRecordedDays(preceding.recordedDayCount, dayCount, t),
  });
}

const countFractionDigits = (value) => String(value).split('.')[1]?.length ?? 0;

/**
 * Rounds a mean to whole minutes, to one decimal, or below 1 to two significant digits. A mean
 * that would then lie outside min to max gets their number of decimals.
 */
function roundMean({ module, min, mean, max }) {
  if (module.fieldType === 'duration') return Math.round(mean);
  const hasOneDecimal = module.isInteger || Math.abs(mean) >= 1;
  const roundedMean = Number(hasOneDecimal ? mean.toFixed(1) : mean.toPrecision(2));
  if (roundedMean >= min && roundedMean <= max) return roundedMean;
  return Number(mean.toFixed(Math.max(countFractionDigits(min), countFractionDigits(max))));
}

/** Formats the min, mean and max of a numeric summary, with their unit. */
export function formatStatistics(summary, { t, formatter }) {
  const formatStatistic = (value) => formatValue(summary.module, value, { t, formatter });
  return {
    min: formatStatistic(summary.min),
    mean: formatStatistic(roundMean(summary)),
    max: formatStatistic(summary.max),
  };
}

/** Formats the number of answers: days for a daily module, answers for an episode detail. */
export function formatAnswerCount({ module, points }, t) {
  const key = module.scope === 'daily' ? 'evaluation.dayCount' : 'evaluation.answerCount';
  return t(key, { count: points.length });
}

/** @returns {{value: boolean | string, label: string, count: number}[]} */
export function listLabeledCounts({ module, counts }, { t, formatter }) {
  return counts.map(({ value, count }) => ({
    value,
    label: formatValue(module, value, { t, formatter }),
    count,
  }));
}

export function formatDay(range, dayIndex, formatter) {
  return formatter.formatDate(addDays(range.startDate, dayIndex), 'medium');
}

/** @param {import('./summarizeMedicines').MedicineChange} change */
export function formatMedicineChange({ type, dosage, previousDosage }, { t, formatter }) {
  return t(`evaluation.medicineChanges.${type}`, {
    dosage: formatDosage(dosage, formatter),
    previousDosage: previousDosage && formatDosage(previousDosage, formatter),
  });
}

/** Formats a flagged lab value as "12 mg/L ↑ Above range", so that it needs no color. */
export function formatFlaggedLabValue(labPoint, { t, formatter }) {
  const text = formatLabValue(labPoint, formatter);
  if (!isOutOfRange(labPoint)) return text;
  return `${text} ${FLAG_ARROWS[labPoint.flag]} ${t(`labs.flags.${labPoint.flag}`)}`;
}
