import { useTranslation } from 'react-i18next';

import { exportReport } from '../../actions/evaluation/exportReport';
import { useFormatter } from '../../context/FormatterContext';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useProgressState } from '../../hooks/useProgressState';

/**
 * Returns the handler that exports the report of range, and the step in progress or null.
 * @returns {[() => Promise<void>, import('../../actions/evaluation/exportReport').ReportStep | null]}
 */
export function useReportExport(range) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const services = useServices();
  const [step, showStep] = useProgressState();

  const [startExport] = useAction(
    () =>
      exportReport(services, range, { t, formatter }, showStep).finally(() => {
        showStep(null);
      }),
    'report.failed',
  );
  return [startExport, step];
}
