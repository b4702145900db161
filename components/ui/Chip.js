import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * A pill whose touch target is taller than its outline, so wrapped rows need only a columnGap.
 * @param {{role?: 'radio' | 'checkbox' | 'button'}} props
 */
export function Chip({ label, icon, role = 'radio', isSelected = false, ...touchableProps }) {
  const { colors } = useTheme();
  const contentColor = isSelected ? 'onPrimary' : 'text';
  const leadingIcon = role === 'checkbox' && isSelected ? 'check' : icon;
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={styles.target}
      {...touchableProps}
    >
      <View
        style={[
          styles.pill,
          isSelected
            ? { backgroundColor: colors.primary, borderColor: colors.primary }
            : { backgroundColor: colors.input, borderColor: colors.border },
        ]}
      >
        {leadingIcon && <Icon name={leadingIcon} color={contentColor} size={16} />}
        <Text variant="label" color={contentColor} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, maxWidth: '100%', paddingVertical: 4 },
  pill: {
    minHeight: 40,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 13,
    paddingVertical: 4,
    borderWidth: 1,
    // A label that wraps would touch the ends of a fully round pill.
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
  label: { flexShrink: 1 },
});
