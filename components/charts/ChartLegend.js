import { StyleSheet, View } from 'react-native';

import { Text } from '../ui/Text';
import { Chart } from './Chart';

export function ChartLegend({ items, color }) {
  if (items.length === 0) return null;
  return (
    <View aria-hidden style={styles.legend}>
      {items.map(({ role, label, swatch }) => (
        <View key={role} style={styles.item}>
          <Chart chart={swatch} color={color} />
          <Text variant="caption" color="secondaryText" style={styles.label}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 14, rowGap: 2 },
  item: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 5 },
  label: { flexShrink: 1 },
});
