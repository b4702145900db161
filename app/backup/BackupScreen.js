import { useTranslation } from 'react-i18next';

import { BackupSavedView } from '../../components/backup/BackupSavedView';
import { LastBackupRow } from '../../components/backup/LastBackupRow';
import { ProgressView } from '../../components/backup/ProgressView';
import { ProtectionFields } from '../../components/backup/ProtectionFields';
import { Footer } from '../../components/layout/Footer';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StackHeader } from '../../components/layout/StackHeader';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { Text } from '../../components/ui/Text';
import { MAX_BACKUP_GIGABYTES } from '../../constants/backup';
import { useBackupFlow } from './useBackupFlow';

function BackupContent({ onDone }) {
  const { t } = useTranslation();
  const flow = useBackupFlow();

  if (flow.progress) {
    return (
      <ProgressView
        icon="content-save-outline"
        title={t('backup.progress.backingUp')}
        progress={flow.progress}
        onCancel={flow.cancelTask}
      />
    );
  }
  if (flow.savedBackup) return <BackupSavedView backup={flow.savedBackup} onDone={onDone} />;

  return (
    <>
      <ScrollContent>
        {flow.isTooLarge && (
          <Banner
            isAlert
            color="red"
            title={t('backup.tooLarge.title')}
            message={t('backup.tooLarge.message', { maxGigabytes: MAX_BACKUP_GIGABYTES })}
          />
        )}
        <LastBackupRow title={t('backup.heading')} />
        <Text color="secondaryText">{t('backup.introduction')}</Text>
        <SectionTitle>{t('backup.protection')}</SectionTitle>
        <ProtectionFields form={flow.form} errors={flow.errors} onChange={flow.changeForm} />
        <Button
          variant="outline"
          icon="export-variant"
          label={t('backup.share')}
          onPress={flow.shareFile}
        />
      </ScrollContent>
      <Footer>
        <Button label={t('backup.save')} onPress={flow.saveToDirectory} />
      </Footer>
    </>
  );
}

export function BackupScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader title={t('backup.title')} />
      <BackupContent onDone={() => navigation.goBack()} />
    </Screen>
  );
}
