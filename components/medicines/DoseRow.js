import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../context/FormatterContext';
import { formatDose } from '../../lib/medicines/formatDosage';
import { ListRow } from '../ui/ListRow';

export const DoseRow = memo(function DoseRow({ dose, onPress }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const details = [
    formatter.formatTimestamp(dose.takenAt),
    dose.lotNumber && t('medicines.lot', { lotNumber: dose.lotNumber }),
  ];
  return (
    <ListRow
      icon={dose.findingId ? 'flash' : 'check'}
      color={dose.findingId ? 'red' : 'green'}
      title={formatDose(dose, formatter)}
      subtitle={details.filter(Boolean).join(' · ')}
      onPress={() => onPress(dose)}
    />
  );
});
