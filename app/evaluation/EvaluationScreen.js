import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CustomRangeFields } from '../../components/evaluation/CustomRangeFields';
import { EvaluationList } from '../../components/evaluation/EvaluationList';
import { EvaluationPlaceholder } from '../../components/evaluation/EvaluationPlaceholder';
import { RangeSelector } from '../../components/evaluation/RangeSelector';
import { HeaderButton } from '../../components/layout/HeaderButton';
import { Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../components/layout/TabHeader';
import { ExportButton } from '../../components/report/ExportButton';
import { ReportOptionsNotice } from '../../components/report/ReportOptionsNotice';
import { useFormatter } from '../../context/FormatterContext';
import { getLastVisitDate } from '../../db/findings';
import { useQuery } from '../../hooks/useQuery';
import { useToday } from '../../hooks/useToday';
import { findRangeError, formatRange, getTrailingDays } from '../../lib/dateRanges';
import { useEvaluation } from './useEvaluation';
import { useReportExport } from './useReportExport';

const DEFAULT_DAY_COUNT = 30;

export function EvaluationScreen({ navigation }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  // Either {dayCount}, which follows today, or {customRange}.
  const [{ dayCount, customRange }, setSelection] = useState({ dayCount: DEFAULT_DAY_COUNT });
  const range = customRange ?? getTrailingDays(dayCount, today);
  const rangeError = findRangeError(range, today);
  // Queries run in the order of their hooks. After the slower evaluation, the "Since last visit"
  // chip would appear late and push the date fields down under the user's finger.
  const lastVisitDate = useQuery(getLastVisitDate, today).data;
  const query = useEvaluation(rangeError ? null : range);
  const [startExport, exportStep] = useReportExport(range);
  const evaluation = query.data?.isEmpty ? null : query.data;

  const openFinding = useCallback(
    (finding) => navigation.navigate('FindingEditor', { findingId: finding.id }),
    [navigation],
  );

  return (
    <Screen>
      <TabHeader
        title={t('common.tabs.Evaluation')}
        subtitle={rangeError ? t('evaluation.range.choose') : formatRange(range, formatter, today)}
      >
        {!rangeError && (
          <HeaderButton
            icon="tune-variant"
            label={t('report.options.title')}
            onPress={() => navigation.navigate('Report', { range })}
          />
        )}
      </TabHeader>
      <EvaluationList
        evaluation={evaluation}
        onOpenFinding={openFinding}
        header={
          <RangeSelector
            dayCount={dayCount}
            onSelectDayCount={(count) => setSelection({ dayCount: count })}
            onSelectCustom={() => setSelection({ customRange: range })}
          >
            {customRange && (
              <CustomRangeFields
                range={customRange}
                error={rangeError}
                today={today}
                lastVisitDate={lastVisitDate}
                onChange={(nextRange) => setSelection({ customRange: nextRange })}
              />
            )}
            {evaluation && <ReportOptionsNotice />}
          </RangeSelector>
        }
        placeholder={
          <EvaluationPlaceholder
            query={query}
            onRecord={() => navigation.navigate('EntryEditor', { date: range.endDate })}
          />
        }
      />
      {(evaluation || exportStep) && <ExportButton step={exportStep} onPress={startExport} />}
    </Screen>
  );
}
