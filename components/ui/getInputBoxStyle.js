import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, RADII } from '../../constants/theme';

/** Returns the outlined box that text inputs and picker buttons share. */
export function getInputBoxStyle(colors, hasError, isFocused = false) {
  const validColor = isFocused ? colors.text : colors.inputBorder;
  const borderColor = hasError ? colors.red : validColor;
  return [styles.box, { backgroundColor: colors.input, borderColor }];
}

const styles = StyleSheet.create({
  box: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderRadius: RADII.input,
  },
});
