import { StyleSheet, View } from 'react-native';

import { TYPOGRAPHY } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

/** The announced error beside a field. It renders nothing without a message. */
export function FieldError({ message }) {
  const { fontScale } = useTheme();
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View style={styles.row}>
      <View style={[styles.icon, { height: TYPOGRAPHY.label.lineHeight * fontScale }]}>
        <Icon name="alert-circle-outline" color="red" size={18} />
      </View>
      <Text role="alert" variant="label" color="red" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  icon: { justifyContent: 'center' },
  message: { flex: 1 },
});
