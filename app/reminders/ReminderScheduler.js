import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { reconcileReminders } from '../../actions/reminders/reconcileReminders';
import { useServices } from '../../context/ServicesContext';
import { useSettings } from '../../context/SettingsContext';
import { getReminderState } from '../../db/reminders';
import { useForeground } from '../../hooks/useForeground';
import { useLiveQuery } from '../../hooks/useQuery';
import { useToday } from '../../hooks/useToday';
import { getToday } from '../../lib/timestamps';
import { showToast } from '../../store/toastStore';

/** Keeps the notifications in step with the database, and opens today's entry on a tap. */
export function ReminderScheduler() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const { notifier, clock } = services;
  const { isOnboarded } = useSettings();
  const { data: reminderState } = useLiveQuery(getReminderState, useToday());
  const queueTailRef = useRef(Promise.resolve());

  async function reconcileWithPermission() {
    // A restored backup brings enabled reminders to a phone that was never asked.
    const hasEnabledReminder = reminderState?.reminders.some((reminder) => reminder.isEnabled);
    if (hasEnabledReminder && (await notifier.permission()) === 'undetermined') {
      await notifier.requestPermission(t('reminders.title'));
    }
    await reconcileReminders(services, t);
  }

  function enqueueReconciliation() {
    queueTailRef.current = queueTailRef.current.then(reconcileWithPermission).catch((error) => {
      console.warn('reconcileReminders failed', error);
      showToast({ message: t('reminders.scheduleFailed') });
    });
  }

  const handleStateChange = useEffectEvent(enqueueReconciliation);
  useEffect(() => {
    if (reminderState) handleStateChange();
  }, [reminderState, t]);
  useForeground(enqueueReconciliation);

  useEffect(() => {
    if (!isOnboarded) return undefined;
    return notifier.subscribeToTaps(() =>
      navigation.navigate('EntryEditor', { date: getToday(clock) }, { pop: true }),
    );
  }, [notifier, navigation, clock, isOnboarded]);

  return null;
}
