import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, TYPOGRAPHY } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { Button } from '../ui/Button';
import { getInputBoxStyle } from '../ui/getInputBoxStyle';
import { PickerField } from '../ui/PickerField';
import { Sheet } from '../ui/Sheet';

// Picker shows its first item for an unmatched value, so "unanswered" is an item of its own.
const UNANSWERED_CODE = '';

function NativePicker({ label, options, code, onChange, style }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      selectedValue={code ?? UNANSWERED_CODE}
      onValueChange={(value) => onChange(value === UNANSWERED_CODE ? null : value)}
      dropdownIconColor={colors.secondaryText}
      itemStyle={{ color: colors.text }}
      style={style}
    >
      <Picker.Item label={t('values.notAnswered')} value={UNANSWERED_CODE} />
      {options.map((option) => (
        <Picker.Item key={option.code} label={option.label} value={option.code} />
      ))}
    </Picker>
  );
}

function DropdownPicker(pickerProps) {
  const { colors } = useTheme();
  return (
    <View style={[getInputBoxStyle(colors, false), styles.field]}>
      <NativePicker
        {...pickerProps}
        style={[styles.dropdown, { color: colors.text, backgroundColor: colors.input }]}
      />
    </View>
  );
}

/** An inline wheel would capture the form's scroll gesture and change the answer unnoticed. */
function WheelPicker(pickerProps) {
  const { label, options, code } = pickerProps;
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <PickerField
      label={label}
      isLabelHidden
      icon="menu-down"
      text={options.find((option) => option.code === code)?.label}
      placeholder={t('values.notAnswered')}
      onPress={() => setIsOpen(true)}
      style={styles.field}
    >
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <NativePicker {...pickerProps} />
          <Button label={t('common.done')} onPress={() => setIsOpen(false)} />
        </Sheet>
      )}
    </PickerField>
  );
}

/** The platform's picker for a single choice. code is null while it is unanswered. */
export const OptionPicker = Platform.OS === 'ios' ? WheelPicker : DropdownPicker;

const styles = StyleSheet.create({
  field: { marginBottom: 6 },
  dropdown: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    borderWidth: 0,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
});
