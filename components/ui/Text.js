import { Text as NativeText } from 'react-native';

import { TYPOGRAPHY } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { hyphenateText } from '../../lib/hyphenateText';

/**
 * variant is a key of TYPOGRAPHY, and color is the name of a theme color. Large text is hyphenated,
 * since a long word can be wider than its line. iOS breaks a word only at soft hyphens.
 */
export function Text({ variant = 'body', color = 'text', style, children, ...textProps }) {
  const { colors, isLargeText } = useTheme();
  return (
    <NativeText
      android_hyphenationFrequency={isLargeText ? 'normal' : 'none'}
      style={[TYPOGRAPHY[variant], { color: colors[color] }, style]}
      {...textProps}
    >
      {isLargeText && typeof children === 'string' ? hyphenateText(children) : children}
    </NativeText>
  );
}
