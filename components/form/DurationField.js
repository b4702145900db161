import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FieldCard } from './FieldCard';
import { NumberInput } from './NumberInput';

const EMPTY_INPUT = { hours: '', minutes: '' };
const PART_WIDTHS = { hours: 68, minutes: 90 };

export function DurationField({ module, input, hint, errorMessage, onChange, onBlur }) {
  const { t } = useTranslation();
  const texts = input ?? EMPTY_INPUT;

  const controls = (
    <View style={styles.controls}>
      {Object.entries(PART_WIDTHS).map(([part, width]) => (
        <NumberInput
          key={part}
          label={t(`values.${part}.label`, { label: module.label })}
          suffix={t(`values.${part}.unit`)}
          width={width}
          isInteger
          selectTextOnFocus
          value={texts[part]}
          onChangeText={(text) => onChange({ ...texts, [part]: text })}
          onBlur={onBlur}
        />
      ))}
    </View>
  );

  return <FieldCard module={module} hint={hint} errorMessage={errorMessage} trailing={controls} />;
}

const styles = StyleSheet.create({
  controls: { flexGrow: 1, maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
