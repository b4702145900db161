import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { dismissBackupPrompt, isBackupDue } from '../../actions/backup/backupPrompt';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useQuery } from '../../hooks/useQuery';
import { useToday } from '../../hooks/useToday';

export function BackupPrompt() {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useNavigation();
  const { latestData: isDue } = useQuery(isBackupDue, useToday());
  const [dismissPrompt] = useAction(() => dismissBackupPrompt(services));

  if (!isDue) return null;
  return (
    <Banner
      icon="content-save-outline"
      color="teal"
      title={t('backup.prompt.title')}
      message={t('backup.prompt.message')}
    >
      <Button
        isCompact
        variant="outline"
        label={t('backup.prompt.action')}
        onPress={() => navigation.navigate('Backup')}
      />
      <Button isCompact variant="text" label={t('backup.prompt.dismiss')} onPress={dismissPrompt} />
    </Banner>
  );
}
