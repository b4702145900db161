import { useTranslation } from 'react-i18next';

import { useSettings } from '../../context/SettingsContext';
import { Text } from '../ui/Text';

/** Exclusions are stored, and would otherwise shorten a later one-tap export unnoticed. */
export function ExclusionNotice() {
  const { t } = useTranslation();
  const { moduleIds, sectionIds } = useSettings().reportExclusions;
  const count = moduleIds.length + sectionIds.length;
  if (count === 0) return null;
  return (
    <Text variant="caption" color="secondaryText">
      {t('report.exclusionCount', { count })}
    </Text>
  );
}
