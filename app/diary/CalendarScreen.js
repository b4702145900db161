import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { loadCalendarMonth } from '../../actions/diary/loadDiaryDays';
import { CalendarMonth } from '../../components/calendar/CalendarMonth';
import { MonthNavigator } from '../../components/calendar/MonthNavigator';
import { HeaderButton } from '../../components/layout/HeaderButton';
import { QueryContent } from '../../components/layout/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StackHeader } from '../../components/layout/StackHeader';
import { SelectField } from '../../components/ui/SelectField';
import { useSettings } from '../../context/SettingsContext';
import { useQuery } from '../../hooks/useQuery';
import { useToday } from '../../hooks/useToday';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { getMonthStart } from '../../lib/dates';
import { describeModule } from '../../lib/modules/describeModule';

export function CalendarScreen({ navigation }) {
  const { t } = useTranslation();
  const today = useToday();
  const { calendarModuleId } = useSettings();
  const storeSettings = useUpdateSettings();
  const currentMonthStart = getMonthStart(today);
  const [monthStart, setMonthStart] = useState(currentMonthStart);
  const query = useQuery(loadCalendarMonth, { monthStart, today });
  // The previous month stays visible until the next has loaded, so paging does not flicker.
  const latestQuery = { ...query, data: query.latestData, isLoading: !query.latestData };

  function renderMonth(month) {
    const modules = month.modules.map((module) => describeModule(module, t));
    const selectedModule = modules.find((module) => module.id === calendarModuleId) ?? modules[0];
    return (
      <ScrollContent>
        <SelectField
          label={t('diary.calendar.module')}
          options={modules.map((module) => ({
            value: module.id,
            label: module.label,
            icon: module.icon,
            description: module.isArchived ? t('diary.calendar.archived') : undefined,
          }))}
          value={selectedModule.id}
          onChange={(moduleId) => storeSettings({ calendarModuleId: moduleId })}
        />
        <MonthNavigator
          monthStart={monthStart}
          lastMonthStart={currentMonthStart}
          onChange={setMonthStart}
        />
        <CalendarMonth
          monthStart={month.monthStart}
          days={month.days}
          module={selectedModule}
          today={today}
          onOpenDate={(date) => navigation.navigate('EntryEditor', { date })}
        />
      </ScrollContent>
    );
  }

  return (
    <Screen>
      <StackHeader title={t('diary.calendar.title')}>
        {monthStart !== currentMonthStart && (
          <HeaderButton
            icon="calendar-today-outline"
            label={t('common.today')}
            onPress={() => setMonthStart(currentMonthStart)}
          />
        )}
      </StackHeader>
      <QueryContent query={latestQuery}>{renderMonth}</QueryContent>
    </Screen>
  );
}
