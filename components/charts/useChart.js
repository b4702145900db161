import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { BAR_MAX_FONT_SCALE, TYPOGRAPHY } from '../../constants/theme';
import { useFormatter } from '../../context/FormatterContext';
import { useTheme } from '../../context/ThemeContext';

/**
 * Returns the memoized result of createChart(size, localization). SVG text ignores the system's
 * font scale, so the size applies it.
 * @param {(size: object, localization: object) => object} createChart Must be memoized.
 */
export function useChart(createChart, width, baseHeight) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const scale = Math.min(useTheme().fontScale, BAR_MAX_FONT_SCALE);
  return useMemo(() => {
    const size = {
      width,
      height: Math.round(baseHeight * scale),
      fontSize: Math.round(TYPOGRAPHY.badge.fontSize * scale),
    };
    return createChart(size, { t, formatter });
  }, [createChart, width, baseHeight, scale, t, formatter]);
}
