import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../context/FormatterContext';
import { findDosageOnDate, isMedicineStopped } from '../../lib/medicines/dosages';
import { formatDosage } from '../../lib/medicines/formatDosage';
import { Badge } from '../ui/Badge';
import { ListRow } from '../ui/ListRow';

export function MedicineRow({ medicine, today, onPress }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const dosage = findDosageOnDate(medicine, today) ?? medicine.dosages.at(-1);
  const isStopped = isMedicineStopped(medicine, today);
  const color = isStopped ? 'secondaryText' : 'teal';
  const startKey = dosage.startDate > today ? 'medicines.startsOn' : 'medicines.since';
  const periodText = isStopped
    ? t('medicines.stoppedOn', { date: formatter.formatDate(dosage.endDate) })
    : t(startKey, { date: formatter.formatDate(dosage.startDate) });

  return (
    <ListRow
      icon="pill"
      color={color}
      title={medicine.name}
      subtitle={formatDosage(dosage, formatter)}
      onPress={onPress}
    >
      <Badge color={color} label={t(`medicines.kinds.${medicine.kind}`)} />
      <Badge label={periodText} />
    </ListRow>
  );
}
