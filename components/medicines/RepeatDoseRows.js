import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../context/FormatterContext';
import { formatAmount } from '../../lib/medicines/formatDosage';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';

/** One row per dose, with the button that records it as taken now. */
export function RepeatDoseRows({ doses, disabled, onRepeat, style }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return doses.map((dose) => {
    const amount = formatAmount(dose, formatter);
    return (
      <ListRow
        key={dose.medicineId}
        title={dose.medicineName}
        subtitle={amount}
        style={style}
        trailing={
          <Button
            isCompact
            variant="outline"
            icon="check"
            label={t('medicines.takenNow')}
            aria-label={t('medicines.takenNowLabel', { name: dose.medicineName, amount })}
            disabled={disabled}
            onPress={() => onRepeat(dose)}
          />
        }
      />
    );
  });
}
