import { StyleSheet } from 'react-native';

import { MAX_TEXT_LENGTH } from '../../constants/entryLimits';
import { TextField } from '../ui/TextField';
import { FieldCard } from './FieldCard';

export function FreeTextField({ module, input, hint, errorMessage, placeholder, onChange }) {
  return (
    <FieldCard module={module} hint={hint} errorMessage={errorMessage}>
      <TextField
        label={module.label}
        isLabelHidden
        multiline
        maxLength={MAX_TEXT_LENGTH}
        placeholder={placeholder}
        value={input ?? ''}
        onChangeText={onChange}
        style={styles.field}
      />
    </FieldCard>
  );
}

const styles = StyleSheet.create({
  field: { marginBottom: 6 },
});
