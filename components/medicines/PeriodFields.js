import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { DateField } from '../ui/DateTimeField';

/** The dates of the edited dosage, or of the added one if isAdded. */
export function PeriodFields({ form, changeForm, getError, isAdded, canRestart }) {
  const { t } = useTranslation();
  const startField = isAdded ? 'changeDate' : 'startDate';
  return (
    <Card style={styles.card}>
      <DateField
        label={t(`medicines.${startField}`)}
        hint={isAdded && t('medicines.changeHint')}
        value={form[startField]}
        error={getError('startDate')}
        onChange={(date) => changeForm({ [startField]: date })}
      />
      <DateField
        label={t('medicines.endDate')}
        placeholder={t('medicines.notStopped')}
        value={form.endDate}
        error={getError('endDate')}
        onChange={(endDate) => changeForm({ endDate })}
        onClear={() => changeForm({ endDate: null })}
      />
      {canRestart && (
        <Button
          variant="outline"
          icon="restart"
          label={t('medicines.restart')}
          onPress={() => changeForm({ isRestart: true, endDate: null })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14 },
});
