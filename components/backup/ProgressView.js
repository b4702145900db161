import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { Footer } from '../layout/Footer';
import { ScrollContent } from '../layout/ScrollContent';
import { Button } from '../ui/Button';
import { IconCircle } from '../ui/IconCircle';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { useAnnouncement } from '../ui/useAnnouncement';

/** @param {{title: string, progress: {step: string, fraction: number}}} props */
export function ProgressView({ icon, title, progress, onCancel }) {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const stepLabel = t(`backup.progress.steps.${progress.step}`);
  useAnnouncement(stepLabel);
  return (
    <>
      <ScrollContent contentContainerStyle={styles.content}>
        <View style={styles.heading}>
          {!isLargeText && <IconCircle icon={icon} size={96} />}
          <Text role="heading" aria-level={2} variant="heading" style={styles.text}>
            {title}
          </Text>
          <Text color="secondaryText" style={styles.text}>
            {t('backup.progress.keepOpen')}
          </Text>
        </View>
        <ProgressBar label={stepLabel} fraction={progress.fraction} />
      </ScrollContent>
      <Footer>
        <Button variant="neutral" label={t('common.cancel')} onPress={onCancel} />
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: 24 },
  heading: { alignItems: 'center', gap: 12 },
  text: { textAlign: 'center' },
});
