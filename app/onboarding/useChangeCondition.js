import { useTranslation } from 'react-i18next';

import { applyStarterSet, compareStarterSet } from '../../actions/setup/applyStarterSet';
import { useProfile } from '../../context/ProfileContext';
import { useServices } from '../../context/ServicesContext';
import { useSettings } from '../../context/SettingsContext';
import { updateCondition } from '../../db/profile';
import { useConfirm } from '../../hooks/useConfirm';

/** Returns a function that stores a condition and, after onboarding, offers its starter set. */
export function useChangeCondition() {
  const { t } = useTranslation();
  const services = useServices();
  const profile = useProfile();
  const { isOnboarded } = useSettings();
  const confirmAction = useConfirm();

  async function offerStarterSet(conditionCode) {
    const { regionCode } = services.locale.getLocale();
    const comparisons = await services.database.read((connection) =>
      compareStarterSet(connection, conditionCode, regionCode),
    );
    const labels = comparisons
      .flatMap(({ missingKeys }) => missingKeys)
      .map((key) => t(`catalog.modules.${key}`));
    if (labels.length === 0) return false;
    return confirmAction({
      title: t('setup.condition.offer.title'),
      message: t('setup.condition.offer.message', { labels: labels.join(' · ') }),
      confirmLabel: t('setup.condition.offer.add'),
      cancelLabel: t('setup.condition.offer.decline'),
      isDestructive: false,
    });
  }

  return async function changeCondition({ conditionCode, conditionLabel }) {
    const isNewCondition = conditionCode !== null && conditionCode !== profile.conditionCode;
    if (isOnboarded && isNewCondition && (await offerStarterSet(conditionCode))) {
      await applyStarterSet(services, conditionCode, conditionLabel);
    } else {
      await services.database.write((connection) =>
        updateCondition(connection, { conditionCode, conditionLabel }),
      );
    }
  };
}
