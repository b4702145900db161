import { StyleSheet, View } from 'react-native';

import { RADII } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { Text } from './Text';

/** @param {{label: string, fraction: number}} props fraction runs from 0 to 1. */
export function ProgressBar({ label, fraction }) {
  const { colors } = useTheme();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.container}
    >
      <Text variant="label">{label}</Text>
      <View style={[styles.track, { backgroundColor: colors.border }]}>
        <View style={[styles.track, { width: `${percent}%`, backgroundColor: colors.red }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 8 },
  track: { height: 8, borderRadius: RADII.pill },
});
