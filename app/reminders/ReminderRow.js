import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { GroupRow } from '../../components/ui/GroupRow';
import { useFormatter } from '../../context/FormatterContext';
import { useServices } from '../../context/ServicesContext';
import { listReminders } from '../../db/reminders';
import { useDeviceStatus } from '../../hooks/useDeviceStatus';
import { useQuery } from '../../hooks/useQuery';

export function ReminderRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTime } = useFormatter();
  const [permission] = useDeviceStatus(useServices().notifier.permission);
  const { data: reminders } = useQuery(listReminders);

  const activeTimes = reminders
    ?.filter((reminder) => reminder.isEnabled && permission !== 'denied')
    .map((reminder) => reminder.time)
    .sort();

  return (
    <GroupRow
      icon="bell-outline"
      label={t('reminders.title')}
      value={activeTimes && (activeTimes.map(formatTime).join(', ') || t('common.off'))}
      onPress={() => navigation.navigate('Reminders')}
    />
  );
}
