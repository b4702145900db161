import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADII } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { fill: 'primary', content: 'onPrimary' },
  outline: { border: 'red', content: 'red' },
  neutral: { border: 'inputBorder', content: 'text' },
  text: { content: 'red' },
  inverse: { fill: 'onPrimary', content: 'primary' },
};

/** variant is a key of VARIANTS. isCompact gives the pill that sits inside a row. */
export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact = false,
  isPending = false,
  style,
  ...touchableProps
}) {
  const { colors, isLargeText } = useTheme();
  const { fill, border, content } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isPending}
      style={[
        styles.button,
        isCompact && styles.compact,
        isLargeText && !isCompact && styles.narrowPadding,
        variant === 'text' && styles.borderless,
        style,
      ]}
      {...touchableProps}
    >
      <View
        style={[
          styles.surface,
          isCompact && styles.compactSurface,
          fill && { backgroundColor: colors[fill] },
          border && { borderWidth: 1, borderColor: colors[border] },
        ]}
      />
      {isPending && <ActivityIndicator color={colors[content]} aria-hidden />}
      {icon && !isPending && !isLargeText && (
        <Icon name={icon} color={content} size={isCompact ? 18 : 20} />
      )}
      <Text variant={isCompact ? 'label' : 'bodyStrong'} color={content} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 20,
    paddingVertical: 8,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, gap: 6, paddingHorizontal: 16 },
  surface: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, borderRadius: RADII.card },
  // The touch target is taller than the pill, as in a Chip.
  compactSurface: { top: 4, bottom: 4, borderRadius: MIN_TOUCH_SIZE / 2 },
  narrowPadding: { paddingHorizontal: 10 },
  borderless: { paddingHorizontal: 4 },
  label: { flexShrink: 1, textAlign: 'center' },
});
