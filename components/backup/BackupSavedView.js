import { useTranslation } from 'react-i18next';

import { Footer } from '../layout/Footer';
import { ScrollContent } from '../layout/ScrollContent';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';
import { useAnnouncement } from '../ui/useAnnouncement';

/** @param {{backup: import('../../actions/backup/createBackup').CreatedBackup}} props */
export function BackupSavedView({ backup, onDone }) {
  const { t } = useTranslation();
  useAnnouncement(t('backup.saved.title'));
  return (
    <>
      <ScrollContent>
        <EmptyState
          icon="check"
          color="green"
          title={t('backup.saved.title')}
          message={t('backup.saved.message')}
        />
        {backup.missingPhotoCount > 0 && (
          <Banner
            icon="image-off-outline"
            message={t('backup.saved.missingPhotos', { count: backup.missingPhotoCount })}
          />
        )}
        <ListRow icon="file-check-outline" color="green" title={backup.fileName} />
      </ScrollContent>
      <Footer>
        <Button label={t('common.done')} onPress={onDone} />
      </Footer>
    </>
  );
}
