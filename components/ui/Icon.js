import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { useTheme } from '../../context/ThemeContext';

/** A decorative icon. color is the name of a theme color. */
export function Icon({ name, size = 22, color = 'text', style }) {
  const { colors } = useTheme();
  return (
    <MaterialCommunityIcons
      name={name}
      size={size}
      color={colors[color]}
      style={style}
      aria-hidden
    />
  );
}
