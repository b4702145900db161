import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../context/FormatterContext';
import { createModuleChart } from '../../lib/charts/createModuleChart';
import { listLegendItems } from '../../lib/charts/legend';
import { formatDay, formatStatistics } from '../../lib/evaluation/formatFigures';
import { formatValue } from '../../lib/values/formatValue';
import { ChartLegend } from '../charts/ChartLegend';
import { SelectableChart } from '../charts/SelectableChart';
import { useChart } from '../charts/useChart';
import { formatSubtitle } from './formatSubtitle';
import { SummaryCard } from './SummaryCard';

const CHART_HEIGHT = 136;

/** The chart of a numeric or time module. */
export function ModuleChartCard({ evaluation, summary, hasLegend, chartWidth }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { module, points } = summary;
  const createChart = useCallback(
    (size, localization) => createModuleChart(summary, evaluation, size, localization),
    [summary, evaluation],
  );
  const chart = useChart(createChart, chartWidth, CHART_HEIGHT);
  const statistics =
    summary.kind === 'numeric' ? formatStatistics(summary, { t, formatter }) : null;
  const subtitle = formatSubtitle(summary, t, statistics);
  const meanText = statistics ? `${t('evaluation.average')} ${statistics.mean} · ` : '';

  function formatPoint(pointIndex) {
    const { dayIndex, value } = points[pointIndex];
    const date = formatDay(evaluation.range, dayIndex, formatter);
    const isEpisodeDay = evaluation.dayStates[dayIndex] === 'episode';
    const suffix = isEpisodeDay ? ` · ${t('evaluation.legend.episodeDay')}` : '';
    return `${date}: ${formatValue(module, value, { t, formatter })}${suffix}`;
  }

  return (
    <SummaryCard
      icon={module.icon}
      color={module.color}
      title={module.label}
      subtitle={subtitle}
      figure={statistics?.mean}
      figureLabel={t('evaluation.average')}
    >
      <SelectableChart
        chart={chart}
        color={module.color}
        summary={t('evaluation.chart.summary', { title: module.label, text: meanText + subtitle })}
        formatPoint={formatPoint}
      />
      {hasLegend && <ChartLegend items={listLegendItems([chart], t)} color={module.color} />}
    </SummaryCard>
  );
}
