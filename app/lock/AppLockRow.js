import { useTranslation } from 'react-i18next';

import { verifyOwner } from '../../actions/lock/verifyOwner';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useServices } from '../../context/ServicesContext';
import { useSettings } from '../../context/SettingsContext';
import { useAction } from '../../hooks/useAction';
import { useAlert } from '../../hooks/useAlert';
import { useDeviceStatus } from '../../hooks/useDeviceStatus';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { showToast } from '../../store/toastStore';

export function AppLockRow() {
  const { t } = useTranslation();
  const services = useServices();
  const { authenticator } = services;
  const showAlert = useAlert();
  const { isAppLockEnabled } = useSettings();
  const storeSettings = useUpdateSettings();
  const [hasPasscode] = useDeviceStatus(authenticator.isAvailable);

  const [changeEnabled] = useAction(async (shouldEnable) => {
    if (shouldEnable && !(await authenticator.isAvailable())) {
      await showAlert('lock.noPasscode');
      return;
    }
    const message = t(shouldEnable ? 'lock.prompt.enable' : 'lock.prompt.disable');
    const result = await verifyOwner(services, message, t('common.cancel'));
    if (result === 'success') await storeSettings({ isAppLockEnabled: shouldEnable });
    if (result === 'failed') showToast({ message: t('lock.failed') });
  });

  const descriptionKey = hasPasscode === false ? 'lock.row.paused' : 'lock.row.enabled';
  return (
    <SwitchRow
      icon="fingerprint"
      label={t('lock.row.label')}
      description={isAppLockEnabled && t(descriptionKey)}
      value={isAppLockEnabled}
      onValueChange={changeEnabled}
    />
  );
}
