import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ExportFileList } from '../../components/export/ExportFileList';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StackHeader } from '../../components/layout/StackHeader';
import { Banner } from '../../components/ui/Banner';
import { ListRow } from '../../components/ui/ListRow';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { useFormatter } from '../../context/FormatterContext';
import { useServices } from '../../context/ServicesContext';
import { useSettings } from '../../context/SettingsContext';
import { useAction } from '../../hooks/useAction';
import { ExportFooter } from './ExportFooter';

export function ExportScreen() {
  const { t } = useTranslation();
  const services = useServices();
  const formatter = useFormatter();
  const { lastExportAt } = useSettings();
  const [exportedFiles, setExportedFiles] = useState([]);

  const [shareFile] = useAction(
    ({ uri, tableName }) =>
      services.shareSheet.shareFile(uri, {
        mimeType: 'text/csv',
        title: t(`export.tables.${tableName}.name`),
      }),
    'export.shareFailed',
  );

  return (
    <Screen>
      <StackHeader title={t('export.title')} />
      <ScrollContent>
        <ListRow
          icon="table-arrow-right"
          color="green"
          title={t('export.heading')}
          subtitle={
            lastExportAt
              ? t('export.lastExport', { time: formatter.formatTimestamp(lastExportAt) })
              : t('export.neverExported')
          }
        />
        <SectionTitle>
          {t(exportedFiles.length > 0 ? 'export.readyFiles' : 'export.contents')}
        </SectionTitle>
        <ExportFileList exportedFiles={exportedFiles} onShare={shareFile} />
        <Banner icon="image-off-outline" color="secondaryText" message={t('export.photoNotice')} />
      </ScrollContent>
      <ExportFooter onFilesChange={setExportedFiles} onShare={shareFile} />
    </Screen>
  );
}
