import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { toggleSign } from '../../lib/values/parseNumber';
import { IconButton } from '../ui/IconButton';
import { FieldCard } from './FieldCard';
import { NumberInput } from './NumberInput';

const DIGITS_WIDTH = 92;
const UNIT_CHARACTER_WIDTH = 10;

export function NumberField({ module, input, hint, errorMessage, onChange, onBlur }) {
  const { t } = useTranslation();
  const text = input ?? '';
  // The decimal keypads have no minus key.
  const hasSignButton = module.min === null || module.min < 0;

  const controls = (
    <View style={styles.controls}>
      {hasSignButton && (
        <IconButton
          icon="plus-minus-variant"
          color="secondaryText"
          size={20}
          label={t('values.changeSign', { label: module.label })}
          onPress={() => onChange(toggleSign(text))}
        />
      )}
      <NumberInput
        label={module.label}
        accessibilityHint={module.unit ?? undefined}
        suffix={module.unit}
        width={DIGITS_WIDTH + (module.unit?.length ?? 0) * UNIT_CHARACTER_WIDTH}
        isInteger={module.isInteger}
        value={text}
        onChangeText={onChange}
        onBlur={onBlur}
      />
    </View>
  );

  return <FieldCard module={module} hint={hint} errorMessage={errorMessage} trailing={controls} />;
}

const styles = StyleSheet.create({
  controls: { flexGrow: 1, maxWidth: '100%', flexDirection: 'row', alignItems: 'center' },
});
