import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { useTheme } from '../../context/ThemeContext';

// The largest scale at which every icon still fits its circle or button.
const MAX_SCALE = 1.25;

/** A decorative icon that grows a little with the text. color is the name of a theme color. */
export function Icon({ name, size = 22, color = 'text', style }) {
  const { colors, fontScale } = useTheme();
  return (
    <MaterialCommunityIcons
      name={name}
      size={Math.round(size * Math.min(Math.max(fontScale, 1), MAX_SCALE))}
      color={colors[color]}
      style={style}
      aria-hidden
    />
  );
}
