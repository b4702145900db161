import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

/** The announced error beside a field. It renders nothing without a message. */
export function FieldError({ message }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View style={styles.row}>
      <Icon name="alert-circle-outline" color="red" size={18} />
      <Text role="alert" variant="label" color="red" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  message: { flex: 1 },
});
