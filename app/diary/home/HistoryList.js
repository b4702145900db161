import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HistoryRow } from '../../../components/diary/HistoryRow';
import { ListContent } from '../../../components/layout/ListContent';
import { EmptyState } from '../../../components/ui/EmptyState';
import { ErrorState } from '../../../components/ui/ErrorState';
import { LoadingState } from '../../../components/ui/LoadingState';
import { MonthTitle } from '../../../components/ui/MonthTitle';
import { CARD_GAP } from '../../../constants/theme';
import { describeModule } from '../../../lib/modules/describeModule';

function HistoryPlaceholder({ query }) {
  const { t } = useTranslation();
  if (query.error) return <ErrorState onRetry={query.reload} />;
  if (query.isLoading) return <LoadingState />;
  return <EmptyState icon="book-open-variant" title={t('diary.home.empty')} />;
}

/** The paged days, grouped by month. children scroll above them. */
export function HistoryList({ query, modules, today, onOpenDate, children }) {
  const { t } = useTranslation();
  const days = query.data ?? [];
  const describedModules = useMemo(
    () => modules.map((module) => describeModule(module, t)),
    [modules, t],
  );

  function renderDay({ item: day, index }) {
    return (
      <View style={styles.item}>
        <MonthTitle date={day.date} previousDate={days[index - 1]?.date} today={today} />
        <HistoryRow day={day} modules={describedModules} today={today} onOpenDate={onOpenDate} />
      </View>
    );
  }

  return (
    <ListContent
      hasFloatingButton
      testID="history"
      data={days}
      keyExtractor={(day) => day.date}
      renderItem={renderDay}
      initialNumToRender={6}
      onEndReached={query.loadMore}
      ListHeaderComponent={<View style={styles.header}>{children}</View>}
      ListEmptyComponent={<HistoryPlaceholder query={query} />}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  header: { gap: CARD_GAP },
  item: { gap: 8, paddingTop: CARD_GAP },
});
