import { Text as NativeText } from 'react-native';

import { TYPOGRAPHY } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';

/** variant is a key of TYPOGRAPHY, and color is the name of a theme color. */
export function Text({ variant = 'body', color = 'text', style, ...textProps }) {
  const { colors } = useTheme();
  return (
    <NativeText style={[TYPOGRAPHY[variant], { color: colors[color] }, style]} {...textProps} />
  );
}
