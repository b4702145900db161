import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

/** Puts fields side by side, and moves a field to the next row rather than wrap its text. */
export function WrappingRow({ children }) {
  return (
    <View style={styles.row}>
      {Children.toArray(children).map((field) => (
        <View key={field.key} style={styles.field}>
          {field}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  field: { flexGrow: 1, maxWidth: '100%' },
});
