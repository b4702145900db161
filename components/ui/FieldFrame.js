import { StyleSheet, View } from 'react-native';

import { FieldError } from './FieldError';
import { Text } from './Text';

/** Stacks a field's label, control, hint and error. The control carries the spoken label. */
export function FieldFrame({ label, isLabelHidden = false, hint, error, style, children }) {
  return (
    <View style={[styles.frame, style]}>
      {!isLabelHidden && (
        <Text variant="label" aria-hidden>
          {label}
        </Text>
      )}
      {children}
      {hint ? (
        <Text variant="caption" color="secondaryText">
          {hint}
        </Text>
      ) : null}
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
});
