import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_UNIT_LENGTH } from '../../constants/setupLimits';
import { CARD_GAP } from '../../constants/theme';
import { FieldRow } from '../ui/FieldRow';
import { SegmentedControl } from '../ui/SegmentedControl';
import { SIGNED_KEYBOARD_TYPE } from '../ui/signedKeyboardType';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

/** @param {{catalogUnits: string[], getError: (name: string) => string | undefined}} props */
export function NumberSettings({ form, catalogUnits, getError, onChange }) {
  const { t } = useTranslation();
  return (
    <View style={styles.fields}>
      <TextField
        label={t('setup.editor.unit')}
        placeholder={t('setup.editor.optional')}
        value={form.unit}
        onChangeText={(unit) => onChange({ unit })}
        maxLength={MAX_UNIT_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
      />
      {catalogUnits.length > 0 && (
        <SegmentedControl
          label={t('setup.editor.commonUnits')}
          options={catalogUnits.map((unit) => ({ value: unit, label: unit }))}
          value={form.unit}
          onChange={(unit) => onChange({ unit })}
        />
      )}
      <FieldRow>
        {['min', 'max'].map((name) => (
          <TextField
            key={name}
            label={t(`setup.editor.${name}`)}
            placeholder={t('setup.editor.optional')}
            value={form[name]}
            error={getError(name)}
            onChangeText={(text) => onChange({ [name]: text })}
            keyboardType={SIGNED_KEYBOARD_TYPE}
            autoCorrect={false}
          />
        ))}
      </FieldRow>
      <Text variant="caption" color="secondaryText">
        {t('setup.editor.rangeHint')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: CARD_GAP },
});
