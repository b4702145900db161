import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../context/FormatterContext';
import { formatMedicineChange } from '../../lib/evaluation/formatFigures';
import { DatedList } from './DatedList';
import { SummaryCard } from './SummaryCard';

export function MedicineChangesCard({ evaluation }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <SummaryCard
      icon="pill"
      color="teal"
      title={t('evaluation.medicineChanges.title')}
      subtitle={t('evaluation.medicineChanges.subtitle')}
    >
      <DatedList
        items={evaluation.medicineChanges}
        formatItem={(change) => ({
          date: formatter.formatDate(change.date),
          text: `${change.name} · ${formatMedicineChange(change, { t, formatter })}`,
        })}
      />
    </SummaryCard>
  );
}
