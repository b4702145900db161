import { Children } from 'react';
import { Text as NativeText } from 'react-native';

import { TYPOGRAPHY } from '../../constants/theme';
import { useFormatter } from '../../context/FormatterContext';
import { useTheme } from '../../context/ThemeContext';
import { hyphenateText } from '../../lib/hyphenateText';

const hyphenateChild = (child) => (typeof child === 'string' ? hyphenateText(child) : child);

/**
 * variant is a key of TYPOGRAPHY, and color is the name of a theme color. A narrow layout is
 * hyphenated, since a long word can be wider than its line. iOS hyphenates only at soft hyphens.
 */
export function Text({ variant = 'body', color = 'text', style, children, ...textProps }) {
  const { colors, fontScale, isNarrow } = useTheme();
  const { language } = useFormatter();
  // English words fit the narrowest phone at the normal text size.
  const isHyphenated = isNarrow && (language === 'de' || fontScale > 1);
  return (
    <NativeText
      android_hyphenationFrequency={isHyphenated ? 'normal' : 'none'}
      style={[TYPOGRAPHY[variant], { color: colors[color] }, style]}
      {...textProps}
    >
      {isHyphenated ? Children.map(children, hyphenateChild) : children}
    </NativeText>
  );
}
