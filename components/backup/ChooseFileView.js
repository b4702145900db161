import { useTranslation } from 'react-i18next';

import { MAX_BACKUP_GIGABYTES } from '../../constants/backup';
import { Footer } from '../layout/Footer';
import { ScrollContent } from '../layout/ScrollContent';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

/** @param {{refusalCode?: import('../../lib/backup/BackupError').BackupErrorCode}} props */
export function ChooseFileView({ refusalCode, isPending, onChooseFile }) {
  const { t } = useTranslation();
  const formatRefusal = (part) =>
    t(`backup.restore.refusals.${refusalCode}.${part}`, { maxGigabytes: MAX_BACKUP_GIGABYTES });
  return (
    <>
      <ScrollContent>
        {refusalCode && (
          <Banner
            isAlert
            icon="file-alert-outline"
            color="red"
            title={formatRefusal('title')}
            message={`${formatRefusal('message')} ${t('backup.restore.unchanged')}`}
          />
        )}
        <EmptyState
          icon="backup-restore"
          sideIcons={['file-outline', 'cellphone']}
          title={t('backup.restore.heading')}
          message={t('backup.restore.introduction')}
        />
      </ScrollContent>
      <Footer>
        <Button
          label={t('backup.restore.chooseFile')}
          isPending={isPending}
          onPress={onChooseFile}
        />
      </Footer>
    </>
  );
}
