import { useTranslation } from 'react-i18next';

import { useSettings } from '../../context/SettingsContext';
import { Text } from '../ui/Text';

/** Exclusions and questions are stored, and would otherwise change a later export unnoticed. */
export function ReportOptionsNotice() {
  const { t } = useTranslation();
  const { reportExclusions, reportQuestions } = useSettings();
  const exclusionCount = reportExclusions.moduleIds.length + reportExclusions.sectionIds.length;
  const sentences = [
    reportQuestions.length > 0 && t('report.questionCount', { count: reportQuestions.length }),
    exclusionCount > 0 && t('report.exclusionCount', { count: exclusionCount }),
  ].filter(Boolean);
  if (sentences.length === 0) return null;
  return (
    <Text variant="caption" color="secondaryText">
      {sentences.join(' ')}
    </Text>
  );
}
