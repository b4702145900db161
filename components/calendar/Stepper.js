import { StyleSheet, View } from 'react-native';

import { IconButton } from '../ui/IconButton';

/** Previous and next buttons around children. onStep receives -1 or 1. */
export function Stepper({ previousLabel, nextLabel, hasNext, onStep, children }) {
  return (
    <View style={styles.row}>
      <IconButton icon="chevron-left" label={previousLabel} onPress={() => onStep(-1)} />
      <View style={styles.center}>{children}</View>
      <IconButton
        icon="chevron-right"
        label={nextLabel}
        disabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  center: { flexShrink: 1 },
});
