import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import { useDeviceStatus } from '../../hooks/useDeviceStatus';

export function useNotificationPermission() {
  const { t } = useTranslation();
  const { notifier } = useServices();
  const [permission, reloadPermission] = useDeviceStatus(notifier.permission);

  /** Shows the system's prompt if it can still be shown. Resolves to whether it is granted. */
  async function requestPermission() {
    const answer = await notifier.requestPermission(t('reminders.title'));
    await reloadPermission();
    return answer === 'granted';
  }

  return { permission, requestPermission };
}
