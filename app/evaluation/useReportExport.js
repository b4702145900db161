import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { exportReport } from '../../actions/evaluation/exportReport';
import { useFormatter } from '../../context/FormatterContext';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';

/**
 * Returns the handler that exports the report of range, and the step in progress or null.
 * @returns {[() => Promise<void>, import('../../actions/evaluation/exportReport').ReportStep | null]}
 */
export function useReportExport(range) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const services = useServices();
  const [step, setStep] = useState(null);

  // A step can block the JavaScript thread, so it starts only after React has had a task to render.
  function showStep(nextStep) {
    setStep(nextStep);
    return new Promise((resolve) => setTimeout(resolve));
  }

  const [startExport] = useAction(
    () => exportReport(services, range, { t, formatter }, showStep).finally(() => setStep(null)),
    'report.failed',
  );
  return [startExport, step];
}
