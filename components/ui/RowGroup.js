import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { Card } from './Card';

/** A card of rows, such as GroupRow and SwitchRow, with a divider between them. */
export function RowGroup({ children, style, ...cardProps }) {
  const { colors } = useTheme();
  return (
    <Card style={[styles.group, style]} {...cardProps}>
      {Children.toArray(children).map((row, index) => (
        <View key={row.key} style={index > 0 && [styles.divider, { borderColor: colors.border }]}>
          {row}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { padding: 0, overflow: 'hidden' },
  divider: { borderTopWidth: 1 },
});
