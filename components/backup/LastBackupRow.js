import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../context/FormatterContext';
import { useSettings } from '../../context/SettingsContext';
import { ListRow } from '../ui/ListRow';

export function LastBackupRow({ title, onPress }) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatter();
  const { lastBackupAt } = useSettings();
  return (
    <ListRow
      icon="content-save-outline"
      color="teal"
      title={title}
      subtitle={
        lastBackupAt
          ? t('backup.lastBackup', { time: formatTimestamp(lastBackupAt) })
          : t('backup.neverBackedUp')
      }
      onPress={onPress}
    />
  );
}
