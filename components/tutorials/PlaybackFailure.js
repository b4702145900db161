import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { useAnnouncement } from '../ui/useAnnouncement';

/** failure is a key of tutorials.failures. */
export function PlaybackFailure({ failure, onRetry }) {
  const { t } = useTranslation();
  const title = t(`tutorials.failures.${failure}.title`);
  useAnnouncement(title);
  return (
    <Card style={styles.card}>
      <EmptyState
        icon={failure === 'offline' ? 'wifi-off' : 'alert-circle-outline'}
        color="amber"
        title={title}
        message={t(`tutorials.failures.${failure}.message`)}
        actionLabel={t('common.retry')}
        onAction={onRetry}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
});
