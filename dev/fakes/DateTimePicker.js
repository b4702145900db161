import { useState } from 'react';
import { TextInput } from 'react-native';

import { SystemAlert } from './SystemAlert';

const VALUE_PATTERNS = { date: /^\d{4}-\d\d-\d\d$/, time: /^([01]\d|2[0-3]):[0-5]\d$/ };

function isSelectable(text, { mode, maximumDate }) {
  if (!VALUE_PATTERNS[mode].test(text)) return false;
  return mode === 'time' || text <= (maximumDate ?? text);
}

/** Takes the value as typed text. Like the native pickers, it confirms no date out of range. */
export function FakeDateTimePicker({
  value,
  title,
  onConfirm,
  onCancel,
  Input = TextInput,
  ...range
}) {
  const [text, setText] = useState(value);
  const buttons = [
    { id: 'confirm', label: 'OK', isDisabled: !isSelectable(text, range) },
    { id: 'cancel', label: 'Cancel', style: 'cancel' },
  ];
  return (
    <SystemAlert
      testID="date-time-picker"
      title={title}
      buttons={buttons}
      onChoose={(buttonId) => (buttonId === 'confirm' ? onConfirm(text) : onCancel())}
    >
      <Input aria-label="Picker value" value={text} onChangeText={setText} {...range} />
    </SystemAlert>
  );
}
