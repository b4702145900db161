import { Children } from 'react';
import { Text as NativeText } from 'react-native';

import { TYPOGRAPHY } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { hyphenateText } from '../../lib/hyphenateText';

const hyphenateChild = (child) => (typeof child === 'string' ? hyphenateText(child) : child);

/**
 * variant is a key of TYPOGRAPHY, and color is the name of a theme color. A narrow layout is
 * hyphenated, since a long word can be wider than its line. iOS hyphenates only at soft hyphens.
 */
export function Text({ variant = 'body', color = 'text', style, children, ...textProps }) {
  const { colors, isNarrow } = useTheme();
  return (
    <NativeText
      android_hyphenationFrequency={isNarrow ? 'normal' : 'none'}
      style={[TYPOGRAPHY[variant], { color: colors[color] }, style]}
      {...textProps}
    >
      {isNarrow ? Children.map(children, hyphenateChild) : children}
    </NativeText>
  );
}
