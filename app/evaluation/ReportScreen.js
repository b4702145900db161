import isEqual from 'fast-deep-equal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Footer } from '../../components/layout/Footer';
import { HeaderButton } from '../../components/layout/HeaderButton';
import { QueryContent } from '../../components/layout/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StackHeader } from '../../components/layout/StackHeader';
import { ReportOptionsForm } from '../../components/report/ReportOptionsForm';
import { ReportProgress } from '../../components/report/ReportProgress';
import { Button } from '../../components/ui/Button';
import { Text } from '../../components/ui/Text';
import { useFormatter } from '../../context/FormatterContext';
import { useServices } from '../../context/ServicesContext';
import { useSettings } from '../../context/SettingsContext';
import { updateSettings } from '../../db/settings';
import { listOrderedModules } from '../../db/templates';
import { useAction } from '../../hooks/useAction';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useInitialQuery } from '../../hooks/useQuery';
import { formatRange } from '../../lib/dateRanges';
import { normalizeReportOptions } from '../../lib/report/reportOptions';
import { useReportExport } from './useReportExport';

/** Edits the stored options of the report, and exports the report of route.params.range. */
export function ReportScreen({ route }) {
  const { range } = route.params;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { database } = useServices();
  const storedOptions = normalizeReportOptions(useSettings());
  const modulesQuery = useInitialQuery(listOrderedModules);
  const [options, setOptions] = useState(storedOptions);
  const leaveScreen = useLeaveGuard(!isEqual(normalizeReportOptions(options), storedOptions));
  const [startExport, exportStep] = useReportExport(range);

  const [saveOptions, isPending] = useAction(async (onSaved) => {
    await database.write((connection) =>
      updateSettings(connection, normalizeReportOptions(options)),
    );
    await onSaved();
  });

  return (
    <Screen>
      <StackHeader title={t('report.options.title')}>
        <HeaderButton
          icon="check"
          label={t('common.save')}
          onPress={() => saveOptions(leaveScreen)}
        />
      </StackHeader>
      <QueryContent query={modulesQuery}>
        {(modules) => (
          <ScrollContent>
            <Text color="secondaryText">
              {t('report.options.introduction', { range: formatRange(range, formatter) })}
            </Text>
            <ReportOptionsForm
              options={options}
              modules={modules}
              onChange={(changes) => setOptions((current) => ({ ...current, ...changes }))}
            />
          </ScrollContent>
        )}
      </QueryContent>
      <Footer>
        {exportStep && <ReportProgress step={exportStep} />}
        <Button
          icon="file-pdf-box"
          label={t('report.export')}
          isPending={isPending}
          onPress={() => saveOptions(startExport)}
        />
      </Footer>
    </Screen>
  );
}
