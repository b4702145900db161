import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatter } from '../../context/FormatterContext';
import { createMonthlyChart } from '../../lib/charts/createMonthlyChart';
import { Chart } from '../charts/Chart';
import { useChart } from '../charts/useChart';
import { SummaryCard } from './SummaryCard';

const CHART_HEIGHT = 130;
const SPOKEN_MONTH_COUNT = 13;

export function MonthlyCard({ evaluation, chartWidth }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { monthlyEpisodes } = evaluation;
  const { figure, months } = monthlyEpisodes;
  const createChart = useCallback(
    (size, localization) => createMonthlyChart(monthlyEpisodes, size, localization),
    [monthlyEpisodes],
  );
  const chart = useChart(createChart, chartWidth, CHART_HEIGHT);
  const title = t(`evaluation.monthly.${figure}`);
  const spokenMonths = months.slice(-SPOKEN_MONTH_COUNT).map((month) => {
    const count = month.hasRecord ? month[figure] : t('evaluation.legend.baseline');
    return `${formatter.formatDate(month.date, 'monthYear')}: ${count}`;
  });

  return (
    <SummaryCard icon="chart-bar" title={title} subtitle={t('evaluation.monthly.caption')}>
      <View
        accessible
        role="img"
        aria-label={t('evaluation.chart.summary', { title, text: spokenMonths.join(', ') })}
      >
        <Chart chart={chart} />
      </View>
    </SummaryCard>
  );
}
