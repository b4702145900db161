import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconCircle } from '../ui/IconCircle';
import { Text } from '../ui/Text';

const APPEARANCES = {
  empty: { icon: 'flask-outline', color: 'green' },
  sent: { icon: 'check', color: 'green' },
  queued: { icon: 'cloud-upload-outline', color: 'teal' },
  delayed: { icon: 'clock-outline', color: 'amber' },
  paused: { icon: 'pause', color: 'amber' },
  needsConsent: { icon: 'key-outline', color: 'amber' },
  failed: { icon: 'alert-circle-outline', color: 'red' },
};

/** uploadStatus comes from getUploadStatus. Without onAction the card has no button. */
export function UploadStatusCard({ uploadStatus, lastError, onAction }) {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const reason = lastError?.startsWith('HTTP')
    ? t('research.reasons.refused')
    : t('research.reasons.noResponse');

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        {!isLargeText && <IconCircle {...APPEARANCES[uploadStatus]} />}
        <View accessible aria-live="polite" style={styles.texts}>
          <Text variant="subheading">{t(`research.status.${uploadStatus}.title`)}</Text>
          <Text color="secondaryText">{t(`research.status.${uploadStatus}.text`, { reason })}</Text>
        </View>
      </View>
      {onAction && (
        <Button label={t(`research.status.${uploadStatus}.action`)} onPress={onAction} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14 },
  summary: { flexDirection: 'row', gap: 12 },
  texts: { flex: 1, gap: 2 },
});
