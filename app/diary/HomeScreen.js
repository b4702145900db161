import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { loadHistoryPage, loadHomeSummary } from '../../actions/diary/loadDiaryDays';
import { TodayCard } from '../../components/diary/TodayCard';
import { QueryContent } from '../../components/layout/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../components/layout/TabHeader';
import { FloatingButton } from '../../components/ui/FloatingButton';
import { IconButton } from '../../components/ui/IconButton';
import { useFormatter } from '../../context/FormatterContext';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useQuery } from '../../hooks/useQuery';
import { useToday } from '../../hooks/useToday';
import { BackupPrompt } from '../backup/BackupPrompt';
import { EpisodeSection } from '../findings/EpisodeSection';
import { ReminderOffer } from '../reminders/ReminderOffer';
import { HistoryList } from './home/HistoryList';
import { YesterdayOffer } from './home/YesterdayOffer';

export function HomeScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = useToday();
  const summaryQuery = useQuery(loadHomeSummary, { today });
  const historyQuery = usePagedQuery(loadHistoryPage, { today });
  const openDate = useCallback(
    (date) => navigation.navigate('EntryEditor', { date }),
    [navigation],
  );

  return (
    <Screen>
      <TabHeader title={t('common.tabs.Diary')} subtitle={formatDate(today, 'weekdayLong')}>
        <IconButton
          icon="magnify"
          label={t('diary.home.search')}
          onPress={() => navigation.navigate('Search', { scope: 'entries' })}
        />
        <IconButton
          icon="calendar-month-outline"
          label={t('diary.calendar.title')}
          onPress={() => navigation.navigate('Calendar')}
        />
      </TabHeader>
      <QueryContent query={summaryQuery}>
        {({ week, streak, modules }) => (
          <HistoryList query={historyQuery} modules={modules} today={today} onOpenDate={openDate}>
            <TodayCard week={week} streak={streak} onOpenDate={openDate} />
            <YesterdayOffer key={today} yesterday={week.at(-2)} onOpenDate={openDate} />
            <EpisodeSection />
            <ReminderOffer />
            <BackupPrompt />
          </HistoryList>
        )}
      </QueryContent>
      <FloatingButton
        icon="plus"
        label={t('diary.home.recordToday')}
        onPress={() => openDate(today)}
      />
    </Screen>
  );
}
