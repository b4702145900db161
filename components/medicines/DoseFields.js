import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MAX_LOT_NUMBER_LENGTH } from '../../constants/medicineLimits';
import { Card } from '../ui/Card';
import { DateField, TimeField } from '../ui/DateTimeField';
import { SelectField } from '../ui/SelectField';
import { TextField } from '../ui/TextField';
import { WrappingRow } from '../ui/WrappingRow';
import { AmountFields } from './AmountFields';

export function DoseFields({ form, changeForm, getError, medicines, today, onSelectMedicine }) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <SelectField
        label={t('medicines.medicine')}
        options={medicines.map((medicine) => ({ value: medicine.id, label: medicine.name }))}
        value={form.medicineId}
        onChange={onSelectMedicine}
      />
      <AmountFields form={form} changeForm={changeForm} getError={getError} />
      <WrappingRow>
        <DateField
          label={t('medicines.date')}
          maximumDate={today}
          value={form.date}
          onChange={(date) => changeForm({ date })}
        />
        <TimeField
          label={t('medicines.time')}
          value={form.time}
          error={getError('time')}
          onChange={(time) => changeForm({ time })}
        />
      </WrappingRow>
      <TextField
        label={t('medicines.lotNumber')}
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={MAX_LOT_NUMBER_LENGTH}
        value={form.lotNumber}
        onChangeText={(lotNumber) => changeForm({ lotNumber })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14 },
});
