import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PAGE_PADDING } from '../../constants/theme';
import { Card } from '../ui/Card';
import { FloatingButton } from '../ui/FloatingButton';
import { ReportProgress } from './ReportProgress';

/** The floating "Export PDF" button, which gives way to the progress while step is not null. */
export function ExportButton({ step, onPress }) {
  const { t } = useTranslation();
  if (step === null) {
    return (
      <FloatingButton isExtended icon="file-pdf-box" label={t('report.export')} onPress={onPress} />
    );
  }
  return (
    <Card borderColor="inputBorder" style={styles.progress}>
      <ReportProgress step={step} />
    </Card>
  );
}

const styles = StyleSheet.create({
  progress: { position: 'absolute', left: PAGE_PADDING, right: PAGE_PADDING, bottom: PAGE_PADDING },
});
