import { StyleSheet } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { TextField } from '../ui/TextField';

/** A compact TextField for digits. width is at a font scale of 1. */
export function NumberInput({ width, isInteger, ...textFieldProps }) {
  const { fontScale } = useTheme();
  return (
    <TextField
      isLabelHidden
      keyboardType={isInteger ? 'number-pad' : 'decimal-pad'}
      autoCorrect={false}
      style={[styles.field, { width: width * fontScale }]}
      inputStyle={styles.input}
      {...textFieldProps}
    />
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexShrink: 1 },
  input: { textAlign: 'right', fontWeight: '700' },
});
