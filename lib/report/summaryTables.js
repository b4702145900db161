import { createModuleChart } from '../charts/createModuleChart';
import {
  FLAG_ARROWS,
  formatFlaggedLabValue,
  formatMedicineChange,
  formatStatistics,
} from '../evaluation/formatFigures';
import { formatLabRange, formatLabValue } from '../labs/formatLabValue';
import { isOutOfRange } from '../labs/getLabFlag';
import { formatDosage } from '../medicines/formatDosage';
import { renderChart } from './renderChart';

const MAX_SYMPTOM_COUNT = 5;
const SPARKLINE_SIZE = { width: 180, height: 24, fontSize: 0 };
const SPARKLINE_ROLES = ['episodeShade', 'spread', 'line', 'thinLine', 'dot'];

function createSparklineCell(summary, evaluation, localization) {
  const chart = createModuleChart(summary, evaluation, SPARKLINE_SIZE, localization);
  const paths = chart.paths.filter(({ role }) => SPARKLINE_ROLES.includes(role));
  return { markup: renderChart({ ...chart, paths, labels: [] }), height: SPARKLINE_SIZE.height };
}

/** Returns the module's label, with the range and end labels of a scale. */
export function formatModuleTitle(module, t) {
  return module.fieldType === 'scale' ? t('report.scaleTitle', module) : module.label;
}

/** Lists the first numeric modules in the user's order, scales before the others. */
export function createSymptomTable(evaluation, localization) {
  const { t } = localization;
  const summaries = evaluation.moduleSummaries.filter(({ kind }) => kind === 'numeric');
  const isScale = ({ module }) => module.fieldType === 'scale';
  const rows = [...summaries.filter(isScale), ...summaries.filter((summary) => !isScale(summary))]
    .slice(0, MAX_SYMPTOM_COUNT)
    .map((summary) => {
      const { min, mean, max } = formatStatistics(summary, localization);
      return [
        isScale(summary) ? `${summary.module.label} (0–10)` : summary.module.label,
        { text: mean, className: 'strong' },
        `${min} – ${max}`,
        String(summary.points.length),
        createSparklineCell(summary, evaluation, localization),
      ];
    });
  return {
    title: t('report.symptoms'),
    columnWidths: [190, 90, 140, 42, 188],
    columnTitles: ['item', 'mean', 'minToMax', 'days', 'course'].map((column) =>
      t(`report.columns.${column}`),
    ),
    rows,
  };
}

export function createMedicineTable({ currentMedicines, range }, { t, formatter }) {
  return {
    title: t('report.medicines', { date: formatter.formatDate(range.endDate, 'medium') }),
    columnWidths: [220, 210, 220],
    rows: currentMedicines.map(({ name, kind, dosage, doseCount }) => {
      const usage =
        kind === 'as_needed'
          ? t('report.asNeeded')
          : t('report.since', { date: formatter.formatDate(dosage.startDate, 'medium') });
      const doses = doseCount > 0 ? ` · ${t('report.doseCount', { count: doseCount })}` : '';
      return [{ text: name, className: 'strong' }, formatDosage(dosage, formatter), usage + doses];
    }),
  };
}

export function createChangeTable({ medicineChanges }, localization) {
  return {
    title: localization.t('evaluation.medicineChanges.title'),
    columnWidths: [220, 330, 100],
    rows: medicineChanges.map((change) => [
      { text: change.name, className: 'strong' },
      formatMedicineChange(change, localization),
      localization.formatter.formatDate(change.date, 'medium'),
    ]),
  };
}

function formatPreviousValue(previous, formatter) {
  if (previous === null) return '–';
  const arrow = isOutOfRange(previous) ? ` ${FLAG_ARROWS[previous.flag]}` : '';
  const date = formatter.formatDate(previous.date, 'medium');
  return `${formatLabValue(previous, formatter)}${arrow} (${date})`;
}

export function createLabTable({ labSeries }, localization) {
  const { t, formatter } = localization;
  return {
    title: t('report.latestLabs'),
    columnWidths: [135, 180, 70, 90, 175],
    columnTitles: ['analyte', 'latest', 'range', 'date', 'previous'].map((column) =>
      t(`report.columns.${column}`),
    ),
    rows: labSeries.map(({ name, latest, previous }) => [
      { text: name, className: 'strong' },
      {
        text: formatFlaggedLabValue(latest, localization),
        className: isOutOfRange(latest) ? 'flagged' : '',
      },
      formatLabRange(latest, formatter) ?? '–',
      formatter.formatDate(latest.date, 'medium'),
      formatPreviousValue(previous, formatter),
    ]),
  };
}

export function createQuestionTable(questions, t) {
  return {
    title: t('report.questions'),
    columnWidths: [22, 628],
    hasPriority: true,
    rows: questions.map((question, index) => [
      { text: `${index + 1}.`, className: 'strong' },
      question,
    ]),
  };
}
