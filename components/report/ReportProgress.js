import { useTranslation } from 'react-i18next';

import { ProgressBar } from '../ui/ProgressBar';

const FRACTIONS_BY_STEP = { reading: 0.15, drawing: 0.45, printing: 0.8 };

export function ReportProgress({ step }) {
  const { t } = useTranslation();
  return <ProgressBar label={t(`report.steps.${step}`)} fraction={FRACTIONS_BY_STEP[step]} />;
}
