import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createDayStrip } from '../../lib/charts/createDayStrip';
import { listStripLegendItems } from '../../lib/charts/legend';
import { countDays } from '../../lib/evaluation/dayStates';
import { formatRecordedDays } from '../../lib/evaluation/formatFigures';
import { Chart } from '../charts/Chart';
import { ChartLegend } from '../charts/ChartLegend';
import { useChart } from '../charts/useChart';
import { Text } from '../ui/Text';
import { EpisodeFigures } from './EpisodeFigures';
import { SummaryCard } from './SummaryCard';

const STRIP_HEIGHT = 58;

/** The recorded days, the day strip and the episode figures. */
export function OverviewCard({ evaluation, chartWidth }) {
  const { t } = useTranslation();
  const { recordedDayCount, dayCount, dayStates, unsavedDraftCount, episodes } = evaluation;
  const createChart = useCallback(
    (size, localization) => createDayStrip(evaluation, size, localization),
    [evaluation],
  );
  const strip = useChart(createChart, chartWidth, STRIP_HEIGHT);
  const stripSummary = t(episodes ? 'evaluation.strip.episodes' : 'evaluation.strip.records', {
    episodeDayCount: countDays(dayStates, 'episode'),
    freeDayCount: countDays(dayStates, 'free'),
    unrecordedDayCount: countDays(dayStates, 'unrecorded'),
  });

  return (
    <SummaryCard
      icon="calendar-check-outline"
      color="green"
      title={t('evaluation.dayByDay')}
      subtitle={t('evaluation.recorded', {
        recordedDays: formatRecordedDays(recordedDayCount, dayCount, t),
      })}
    >
      <View accessible role="img" aria-label={stripSummary}>
        <Chart chart={strip} />
      </View>
      <ChartLegend items={listStripLegendItems(strip, evaluation, t)} />
      {unsavedDraftCount > 0 && (
        <Text variant="caption" color="amber">
          {t('evaluation.unsavedDrafts', { count: unsavedDraftCount })}
        </Text>
      )}
      {episodes && <EpisodeFigures evaluation={evaluation} />}
    </SummaryCard>
  );
}
