import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';

/** Puts fields or buttons side by side with equal widths, and stacks them for large text. */
export function FieldRow({ children }) {
  const { isLargeText } = useTheme();
  return (
    <View style={[styles.container, !isLargeText && styles.row]}>
      {Children.toArray(children).map((field) => (
        <View key={field.key} style={!isLargeText && styles.column}>
          {field}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 10 },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
