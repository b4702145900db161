import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADII } from '../../constants/theme';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * onChange also fires for the selected option, so that a caller can clear the answer.
 * @param {{label: string, options: {value: unknown, label: string}[], value: unknown}} props
 */
export function SegmentedControl({ label, options, value, onChange, style }) {
  const { colors, isLargeText } = useTheme();
  const { haptics } = useServices();
  const hasSelection = options.some((option) => option.value === value);

  function selectOption(option) {
    haptics.signalSelection();
    onChange(option.value);
  }

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, { backgroundColor: colors.input, borderColor: colors.border }, style]}
    >
      {options.map((option, index) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => selectOption(option)}
            style={[styles.target, isLargeText && styles.halfWidth]}
          >
            {!hasSelection && index > 0 && (
              <View style={[styles.divider, { backgroundColor: colors.border }]} />
            )}
            <View style={[styles.segment, isSelected && { backgroundColor: colors.primary }]}>
              <Text variant="label" color={isSelected ? 'onPrimary' : 'text'}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', borderWidth: 1, borderRadius: RADII.card },
  target: { flexGrow: 1, minWidth: 60, maxWidth: '100%', minHeight: MIN_TOUCH_SIZE, padding: 3 },
  halfWidth: { minWidth: '49%' },
  divider: { position: 'absolute', left: 0, top: 10, bottom: 10, width: 1 },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: RADII.input,
  },
});
