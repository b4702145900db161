import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../context/FormatterContext';
import { formatDay } from '../../lib/evaluation/formatFigures';
import { DatedList } from './DatedList';
import { formatSubtitle } from './formatSubtitle';
import { SummaryCard } from './SummaryCard';

/** The answers to a text module, newest first. */
export function TextCard({ evaluation, summary }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { module, points } = summary;
  return (
    <SummaryCard
      icon={module.icon}
      color={module.color}
      title={module.label}
      subtitle={formatSubtitle(summary, t)}
    >
      <DatedList
        items={[...points].reverse()}
        formatItem={({ dayIndex, value }) => ({
          date: formatDay(evaluation.range, dayIndex, formatter),
          text: value,
        })}
      />
    </SummaryCard>
  );
}
