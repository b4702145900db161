import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { MIN_TOUCH_SIZE, TYPOGRAPHY } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { FieldFrame } from './FieldFrame';
import { getInputBoxStyle } from './getInputBoxStyle';
import { Text } from './Text';

const MULTILINE_MIN_HEIGHT = 104;
const COUNTER_THRESHOLD_FRACTION = 0.8;

/**
 * A labeled TextInput. suffix is a unit inside the box, and trailing is a control there.
 * A counter appears when the text nears maxLength.
 */
export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  suffix,
  trailing,
  style,
  inputStyle,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const { t } = useTranslation();
  const { colors, isDark, fontScale } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const { value, maxLength, multiline } = inputProps;
  const hasCounter = value.length >= maxLength * COUNTER_THRESHOLD_FRACTION;

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <FieldFrame label={label} isLabelHidden={isLabelHidden} hint={hint} error={error} style={style}>
      <View style={getInputBoxStyle(colors, Boolean(error), isFocused)}>
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.secondaryText}
          cursorColor={colors.red}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[
            styles.input,
            multiline && [styles.multiline, { minHeight: MULTILINE_MIN_HEIGHT * fontScale }],
            { color: colors.text },
            inputStyle,
          ]}
          {...inputProps}
        />
        {suffix ? <Text color="secondaryText">{suffix}</Text> : null}
        {trailing}
      </View>
      {hasCounter && (
        <Text variant="caption" color="secondaryText" style={styles.counter}>
          {t('common.characterCount', { length: value.length, maxLength })}
        </Text>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE - 2,
    paddingHorizontal: 0,
    paddingVertical: 10,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
  multiline: { textAlignVertical: 'top' },
  counter: { textAlign: 'right' },
});
