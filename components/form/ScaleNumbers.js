import { range } from 'd3-array';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCALE_RANGE } from '../../constants/moduleCatalog';
import { MIN_TOUCH_SIZE, RADII } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const NUMBERS = range(SCALE_RANGE.min, SCALE_RANGE.max + 1);

/** Memoized, so that a tap renders two of the eleven numbers. */
const ScaleNumber = memo(function ScaleNumber({ number, label, hint, isSelected, onSelect }) {
  const { colors, isLargeText } = useTheme();
  const selectedColor = isLargeText ? 'onPrimary' : 'red';
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      accessibilityHint={hint}
      onPress={() => !isSelected && onSelect(number)}
      style={[
        isLargeText ? styles.largeTarget : styles.target,
        isLargeText && {
          backgroundColor: isSelected ? colors.primary : colors.input,
          borderColor: colors.card,
        },
      ]}
    >
      <Text
        color={isSelected ? selectedColor : 'text'}
        style={[styles.number, isSelected && styles.selectedNumber]}
      >
        {number}
      </Text>
    </Touchable>
  );
});

/** The tappable numbers and the end labels under a slider. Large text wraps them into two rows. */
export function ScaleNumbers({ module, value, onChange }) {
  const { isLargeText } = useTheme();
  const endLabels = { [SCALE_RANGE.min]: module.lowLabel, [SCALE_RANGE.max]: module.highLabel };
  return (
    <>
      <View role="radiogroup" aria-label={module.label} style={styles.numbers}>
        {NUMBERS.map((number) => (
          <ScaleNumber
            key={number}
            number={number}
            label={`${module.label} ${number}`}
            hint={endLabels[number]}
            isSelected={number === value}
            onSelect={onChange}
          />
        ))}
      </View>
      <View aria-hidden style={[styles.endLabels, !isLargeText && styles.endLabelRow]}>
        <Text variant="caption" color="secondaryText" style={styles.lowLabel}>
          {isLargeText ? `${SCALE_RANGE.min} = ${module.lowLabel}` : module.lowLabel}
        </Text>
        <Text variant="caption" color="secondaryText" style={!isLargeText && styles.highLabel}>
          {isLargeText ? `${SCALE_RANGE.max} = ${module.highLabel}` : module.highLabel}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  numbers: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -9 },
  target: { flex: 1, minHeight: MIN_TOUCH_SIZE, alignItems: 'center', paddingTop: 4 },
  largeTarget: {
    width: '16.6%',
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADII.card,
  },
  number: { fontSize: 15 },
  selectedNumber: { fontWeight: '800' },
  endLabels: { marginTop: 6, marginBottom: 4 },
  // The labels overlap the lower half of the numbers' touch targets.
  endLabelRow: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: 16,
    marginTop: -20,
    pointerEvents: 'none',
  },
  lowLabel: { flexShrink: 1 },
  highLabel: { flexShrink: 1, textAlign: 'right' },
});
