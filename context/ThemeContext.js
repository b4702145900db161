import { createContext, useContext, useMemo } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';

import { DARK_COLORS, LARGE_TEXT_FONT_SCALE, LIGHT_COLORS, TINT_ALPHA } from '../constants/theme';

const ThemeContext = createContext(null);

/** @param {{appearance: 'system' | 'light' | 'dark', children: React.ReactNode}} props */
export function ThemeProvider({ appearance, children }) {
  const systemScheme = useColorScheme();
  const { fontScale } = useWindowDimensions();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';

  const theme = useMemo(() => {
    const colors = isDark ? DARK_COLORS : LIGHT_COLORS;
    return {
      isDark,
      colors,
      getTint: (colorName) => colors[colorName] + TINT_ALPHA,
      fontScale,
      isLargeText: fontScale >= LARGE_TEXT_FONT_SCALE,
    };
  }, [isDark, fontScale]);

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme() {
  return useContext(ThemeContext);
}
