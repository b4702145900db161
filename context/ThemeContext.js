import { createContext, useContext, useMemo } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';

import {
  DARK_COLORS,
  LARGE_TEXT_FONT_SCALE,
  LIGHT_COLORS,
  NARROW_WIDTH,
  TINT_ALPHA,
} from '../constants/theme';

const ThemeContext = createContext(null);

/** @param {{appearance: 'system' | 'light' | 'dark', children: React.ReactNode}} props */
export function ThemeProvider({ appearance, children }) {
  const systemScheme = useColorScheme();
  const { fontScale, width } = useWindowDimensions();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  const isLargeText = fontScale >= LARGE_TEXT_FONT_SCALE;
  const isNarrow = isLargeText || width / fontScale < NARROW_WIDTH;

  const theme = useMemo(() => {
    const colors = isDark ? DARK_COLORS : LIGHT_COLORS;
    return {
      isDark,
      colors,
      getTint: (colorName) => colors[colorName] + TINT_ALPHA,
      fontScale,
      isLargeText,
      isNarrow,
    };
  }, [isDark, fontScale, isLargeText, isNarrow]);

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme() {
  return useContext(ThemeContext);
}
