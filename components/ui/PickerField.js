import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { FieldFrame } from './FieldFrame';
import { getInputBoxStyle } from './getInputBoxStyle';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A field whose button opens a picker, passed as children. onClear adds a clear button. */
export function PickerField({
  icon,
  text,
  placeholder,
  onPress,
  onClear,
  children,
  ...frameProps
}) {
  const { t } = useTranslation();
  const { colors, isNarrow } = useTheme();
  const { label, error } = frameProps;

  function openPicker() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <FieldFrame {...frameProps}>
      <View style={styles.row}>
        <Touchable
          aria-label={`${label}: ${text ?? placeholder}`}
          onPress={openPicker}
          style={[getInputBoxStyle(colors, Boolean(error)), styles.button]}
        >
          <Text color={text ? 'text' : 'secondaryText'} style={styles.text}>
            {text ?? placeholder}
          </Text>
          {/* A narrow field needs its width for the value. The arrow of a select is its only cue. */}
          {(!isNarrow || icon === 'menu-down') && (
            <Icon name={icon} color="secondaryText" size={20} />
          )}
        </Touchable>
        {onClear && text && (
          <IconButton
            icon="close-circle-outline"
            color="secondaryText"
            label={t('common.clearField', { label })}
            onPress={onClear}
          />
        )}
      </View>
      {children}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  button: { flexGrow: 1, flexShrink: 1, paddingVertical: 6 },
  text: { flexGrow: 1, flexShrink: 1 },
});
