import { StyleSheet, View } from 'react-native';

/** Wraps chips into rows. With a label, it is their group, by default a radio group. */
export function ChipGroup({ label, role = 'radiogroup', style, children }) {
  return (
    <View role={label ? role : undefined} aria-label={label} style={[styles.chips, style]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
