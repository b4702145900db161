import { StyleSheet } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { Card } from './Card';
import { Text } from './Text';

const MIN_WIDTH = 96;

/** One figure. Put tiles in a wrapping row: they share it, and fewer fit as the text grows. */
export function StatTile({ value, label, detail }) {
  const { fontScale } = useTheme();
  return (
    <Card accessible style={[styles.tile, { flexBasis: MIN_WIDTH * fontScale }]}>
      <Text variant="title">{value}</Text>
      <Text variant="label">{label}</Text>
      {detail ? (
        <Text variant="caption" color="secondaryText">
          {detail}
        </Text>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, padding: 12, paddingRight: 4 },
});
