import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Footer } from '../../components/layout/Footer';
import { QueryContent } from '../../components/layout/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StackHeader } from '../../components/layout/StackHeader';
import { ReminderCard } from '../../components/reminders/ReminderCard';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Text } from '../../components/ui/Text';
import { MAX_REMINDER_COUNT, SUGGESTED_REMINDER_TIMES } from '../../constants/reminders';
import { useServices } from '../../context/ServicesContext';
import { getReminderState } from '../../db/reminders';
import { useQuery } from '../../hooks/useQuery';
import { useToday } from '../../hooks/useToday';
import { ExactAlarmCard, NextReminder, PermissionBanner } from './ReminderNotices';
import { useNotificationPermission } from './useNotificationPermission';
import { useReminderActions } from './useReminderActions';

export function RemindersScreen() {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const query = useQuery(getReminderState, useToday());
  const { permission, requestPermission } = useNotificationPermission();
  const actions = useReminderActions(requestPermission);
  const [picker, setPicker] = useState(null);

  const reminders = query.data?.reminders ?? [];
  const isDenied = permission === 'denied';
  const hasActiveReminder = !isDenied && reminders.some((reminder) => reminder.isEnabled);

  const pickNewTime = () =>
    setPicker({ time: SUGGESTED_REMINDER_TIMES[reminders.length], onPick: actions.createReminder });
  const pickOtherTime = (reminder) =>
    setPicker({ time: reminder.time, onPick: (time) => actions.changeTime(reminder, time) });

  function confirmTime(time) {
    setPicker(null);
    picker.onPick(time);
  }

  return (
    <Screen>
      <StackHeader title={t('reminders.title')} />
      <QueryContent query={query}>
        {(reminderState) => (
          <ScrollContent>
            {isDenied && <PermissionBanner />}
            {hasActiveReminder && <NextReminder reminderState={reminderState} />}
            {reminders.map((reminder) => (
              <ReminderCard
                key={reminder.id}
                reminder={{ ...reminder, isEnabled: reminder.isEnabled && !isDenied }}
                onPressTime={() => pickOtherTime(reminder)}
                onChangeEnabled={(isEnabled) => actions.changeEnabled(reminder, isEnabled)}
                onToggleWeekday={(weekday) => actions.changeWeekday(reminder, weekday)}
                onDelete={() => actions.removeReminder(reminder)}
              />
            ))}
            {reminders.length === 0 ? (
              <EmptyState
                icon="bell-outline"
                sideIcons={['white-balance-sunny', 'weather-night']}
                title={t('reminders.empty.title')}
                message={t('reminders.empty.message')}
                actionLabel={t('reminders.add')}
                onAction={pickNewTime}
              />
            ) : (
              <Text variant="caption" color="secondaryText">
                {t('reminders.explanation', { count: MAX_REMINDER_COUNT })}
              </Text>
            )}
            {hasActiveReminder && <ExactAlarmCard />}
          </ScrollContent>
        )}
      </QueryContent>
      {reminders.length > 0 && reminders.length < MAX_REMINDER_COUNT && (
        <Footer>
          <Button icon="plus" label={t('reminders.add')} onPress={pickNewTime} />
        </Footer>
      )}
      {picker && (
        <DateTimePicker
          mode="time"
          title={t('reminders.pickerTitle')}
          value={picker.time}
          onConfirm={confirmTime}
          onCancel={() => setPicker(null)}
        />
      )}
    </Screen>
  );
}
