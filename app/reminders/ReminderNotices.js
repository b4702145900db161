import { useReducer } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { GroupRow } from '../../components/ui/GroupRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { useFormatter } from '../../context/FormatterContext';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useForeground } from '../../hooks/useForeground';
import { countDaysBetween } from '../../lib/dates';
import { findNextReminder } from '../../lib/reminders/findNextReminder';
import { getCurrentTimestamp, getDatePart } from '../../lib/timestamps';

const KEYS_BY_DAY_COUNT = ['reminders.next.today', 'reminders.next.tomorrow'];

export function NextReminder({ reminderState }) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { formatDate, formatTime } = useFormatter();
  const [, renderAgain] = useReducer((renderCount) => renderCount + 1, 0);
  useForeground(renderAgain);

  const now = getCurrentTimestamp(clock);
  const { date, time } = findNextReminder(reminderState, now);
  const key = KEYS_BY_DAY_COUNT[countDaysBetween(getDatePart(now), date)] ?? 'reminders.next.later';
  return (
    <Banner
      icon="bell-ring-outline"
      color="green"
      title={t(key, { date: formatDate(date, 'weekdayLong'), time: formatTime(time) })}
      message={reminderState.isTodayDone ? t('reminders.next.todayDone') : undefined}
    />
  );
}

export function PermissionBanner() {
  const { t } = useTranslation();
  const { systemSettings } = useServices();
  const [openSettings] = useAction(() => systemSettings.openAppSettings(), 'reminders.openFailed');
  return (
    <Banner
      isAlert
      icon="bell-off-outline"
      title={t('reminders.denied.title')}
      message={t('reminders.denied.message')}
    >
      <Button isCompact variant="outline" label={t('common.openSettings')} onPress={openSettings} />
    </Banner>
  );
}

/** No Expo module can read whether exact alarms are allowed, so the link is always offered. */
export function ExactAlarmCard() {
  const { t } = useTranslation();
  const { hasExactAlarmSetting, openExactAlarmSettings } = useServices().systemSettings;
  const [openSettings] = useAction(() => openExactAlarmSettings(), 'reminders.openFailed');
  if (!hasExactAlarmSetting) return null;
  return (
    <RowGroup>
      <GroupRow
        icon="alarm-check"
        label={t('reminders.exactAlarm.title')}
        description={t('reminders.exactAlarm.message')}
        onPress={openSettings}
      />
    </RowGroup>
  );
}
