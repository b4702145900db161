import { useTranslation } from 'react-i18next';

import { exportCsv } from '../../actions/export/exportCsv';
import { Footer } from '../../components/layout/Footer';
import { Button } from '../../components/ui/Button';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { useFormatter } from '../../context/FormatterContext';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useProgressState } from '../../hooks/useProgressState';

/** Runs the export. It holds the progress, so that a report of it renders nothing else. */
export function ExportFooter({ onFilesChange, onShare }) {
  const { t } = useTranslation();
  const services = useServices();
  const formatter = useFormatter();
  const [fraction, showFraction] = useProgressState();

  const [exportAll, isExporting] = useAction(async () => {
    onFilesChange([]);
    showFraction(0);
    const newFiles = await exportCsv(services, { t, formatter }, showFraction).finally(() => {
      showFraction(null);
    });
    onFilesChange(newFiles);
    await onShare(newFiles[0]);
  }, 'export.failed');

  return (
    <Footer>
      {fraction !== null && <ProgressBar label={t('export.progress')} fraction={fraction} />}
      <Button label={t('export.action')} isPending={isExporting} onPress={exportAll} />
    </Footer>
  );
}
