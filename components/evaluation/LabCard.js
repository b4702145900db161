import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { FINDING_TYPES } from '../../constants/findingTypes';
import { useFormatter } from '../../context/FormatterContext';
import { createLabChart } from '../../lib/charts/createLabChart';
import { listLegendItems } from '../../lib/charts/legend';
import { formatFlaggedLabValue } from '../../lib/evaluation/formatFigures';
import { formatLabRange, formatLabValue } from '../../lib/labs/formatLabValue';
import { ChartLegend } from '../charts/ChartLegend';
import { SelectableChart } from '../charts/SelectableChart';
import { useChart } from '../charts/useChart';
import { LabFlagBadge } from '../labs/LabFlagBadge';
import { joinFacts } from './formatSubtitle';
import { SummaryCard } from './SummaryCard';

const CHART_HEIGHT = 120;

export function LabCard({ evaluation, series, chartWidth }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { name, points, latest, flaggedCount } = series;
  const createChart = useCallback(
    (size, localization) => createLabChart(series, evaluation, size, localization),
    [series, evaluation],
  );
  const chart = useChart(createChart, chartWidth, CHART_HEIGHT);
  const range = formatLabRange(latest, formatter);
  const subtitle = joinFacts([
    range && t('evaluation.labs.range', { range }),
    t('evaluation.labs.valueCount', { count: points.length }),
    flaggedCount > 0 && t('evaluation.labs.flaggedCount', { flaggedCount }),
  ]);

  function formatPoint(pointIndex) {
    const point = points[pointIndex];
    return `${formatter.formatDate(point.date)}: ${formatFlaggedLabValue(point, { t, formatter })}`;
  }

  return (
    <SummaryCard
      {...FINDING_TYPES.lab}
      title={name}
      subtitle={subtitle}
      figure={formatLabValue(latest, formatter)}
      figureLabel={formatter.formatDate(latest.date)}
    >
      <LabFlagBadge flag={latest.flag} />
      <SelectableChart
        chart={chart}
        color={FINDING_TYPES.lab.color}
        summary={t('evaluation.chart.summary', {
          title: name,
          text: `${formatPoint(points.length - 1)} · ${subtitle}`,
        })}
        formatPoint={formatPoint}
      />
      <ChartLegend items={listLegendItems([chart], t)} color={FINDING_TYPES.lab.color} />
    </SummaryCard>
  );
}
