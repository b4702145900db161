import { memo } from 'react';
import Svg, { Path, Text as SvgText } from 'react-native-svg';

import { useTheme } from '../../context/ThemeContext';
import { getPathAttributes } from '../../lib/charts/getPathAttributes';

/**
 * Paints a chart. It has no accessible name, so its parent has to describe it.
 * @param {{chart: import('../../lib/charts/paths').Chart, color?: string}} props
 */
export const Chart = memo(function Chart({ chart, color = 'red', style }) {
  const { colors } = useTheme();
  const palette = {
    text: colors.text,
    muted: colors.secondaryText,
    grid: colors.border,
    surface: colors.card,
    series: colors[color],
    episode: colors.red,
    free: colors.green,
    flag: colors.amber,
  };
  return (
    <Svg aria-hidden width={chart.width} height={chart.height} style={style}>
      {chart.paths.map(({ role, d }) => (
        <Path key={role} d={d} {...getPathAttributes(role, palette)} />
      ))}
      {chart.labels.map(({ x, y, anchor, text }, index) => (
        <SvgText
          key={index}
          x={x}
          y={y}
          textAnchor={anchor}
          fontSize={chart.fontSize}
          fill={palette.muted}
        >
          {text}
        </SvgText>
      ))}
    </Svg>
  );
});
