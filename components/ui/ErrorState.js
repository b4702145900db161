import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import { useAnnouncement } from './useAnnouncement';

/** The state of a screen whose data failed to load. */
export function ErrorState({ onRetry }) {
  const { t } = useTranslation();
  useAnnouncement(t('common.loadFailed.title'));
  return (
    <EmptyState
      icon="alert-circle-outline"
      color="amber"
      title={t('common.loadFailed.title')}
      message={t('common.loadFailed.message')}
      actionLabel={t('common.retry')}
      onAction={onRetry}
    />
  );
}
