import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { addReminder } from '../../actions/reminders/addReminder';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { SUGGESTED_REMINDER_TIMES } from '../../constants/reminders';
import { useFormatter } from '../../context/FormatterContext';
import { useServices } from '../../context/ServicesContext';
import { useSettings } from '../../context/SettingsContext';
import { hasEntriesButNoReminder } from '../../db/reminders';
import { useAction } from '../../hooks/useAction';
import { useQuery } from '../../hooks/useQuery';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { showToast } from '../../store/toastStore';
import { useNotificationPermission } from './useNotificationPermission';

const [OFFERED_TIME] = SUGGESTED_REMINDER_TIMES;

function OfferBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const storeSettings = useUpdateSettings();
  const { requestPermission } = useNotificationPermission();
  const time = useFormatter().formatTime(OFFERED_TIME);

  const [acceptOffer] = useAction(async () => {
    const isEnabled = await requestPermission();
    await addReminder(services, { time: OFFERED_TIME, isEnabled });
    const openReminders = () => navigation.navigate('Reminders');
    if (!isEnabled) return openReminders();
    return showToast({
      message: t('reminders.offer.accepted', { time }),
      actionLabel: t('reminders.offer.change'),
      onAction: openReminders,
    });
  });

  return (
    <Banner
      icon="bell-outline"
      color="indigo"
      title={t('reminders.offer.title')}
      message={t('reminders.offer.message')}
    >
      <Button
        isCompact
        variant="outline"
        label={t('reminders.offer.accept', { time })}
        onPress={acceptOffer}
      />
      <Button
        isCompact
        variant="text"
        label={t('reminders.offer.decline')}
        onPress={() => storeSettings({ wasReminderOffered: true })}
      />
    </Banner>
  );
}

/** Offers a reminder from the first saved entry until the user answers. */
export function ReminderOffer() {
  const { wasReminderOffered } = useSettings();
  const { data: isOfferDue } = useQuery(hasEntriesButNoReminder);
  return isOfferDue && !wasReminderOffered ? <OfferBanner /> : null;
}
