import { useTranslation } from 'react-i18next';

import { MAX_DOSE_UNIT_LENGTH } from '../../constants/medicineLimits';
import { FieldRow } from '../ui/FieldRow';
import { TextField } from '../ui/TextField';

export function AmountFields({ form, changeForm, getError }) {
  const { t } = useTranslation();
  return (
    <FieldRow>
      <TextField
        label={t('medicines.amount')}
        keyboardType="decimal-pad"
        value={form.amount}
        error={getError('amount')}
        onChangeText={(amount) => changeForm({ amount })}
      />
      <TextField
        label={t('medicines.unit')}
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_DOSE_UNIT_LENGTH}
        value={form.unit}
        error={getError('unit')}
        onChangeText={(unit) => changeForm({ unit })}
      />
    </FieldRow>
  );
}
