import { StyleSheet, View } from 'react-native';

/** Wraps chips into rows. With a label, it is their radio group. */
export function ChipGroup({ label, children }) {
  return (
    <View role={label ? 'radiogroup' : undefined} aria-label={label} style={styles.chips}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
