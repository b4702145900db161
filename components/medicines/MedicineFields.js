import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MAX_FREQUENCY_LENGTH, MAX_MEDICINE_NAME_LENGTH } from '../../constants/medicineLimits';
import { Card } from '../ui/Card';
import { SegmentedControl } from '../ui/SegmentedControl';
import { TextField } from '../ui/TextField';
import { AmountFields } from './AmountFields';

const KINDS = ['regular', 'as_needed'];

export function MedicineFields({ form, changeForm, getError }) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <TextField
        label={t('medicines.name')}
        autoCorrect={false}
        maxLength={MAX_MEDICINE_NAME_LENGTH}
        value={form.name}
        error={getError('name')}
        onChangeText={(name) => changeForm({ name })}
      />
      <SegmentedControl
        label={t('medicines.kind')}
        options={KINDS.map((kind) => ({ value: kind, label: t(`medicines.kinds.${kind}`) }))}
        value={form.kind}
        onChange={(kind) => changeForm({ kind })}
      />
      <AmountFields form={form} changeForm={changeForm} getError={getError} />
      <TextField
        label={t('medicines.frequency')}
        placeholder={t('medicines.frequencyPlaceholder')}
        autoCapitalize="none"
        maxLength={MAX_FREQUENCY_LENGTH}
        value={form.frequency}
        onChangeText={(frequency) => changeForm({ frequency })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14 },
});
