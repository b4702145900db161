import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { Button } from './Button';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

/** @param {{sideIcons?: [string, string]}} props sideIcons flank the main icon. */
export function EmptyState({ icon, color, sideIcons, title, message, actionLabel, onAction }) {
  const { isLargeText } = useTheme();
  return (
    <View style={[styles.container, !isLargeText && styles.padded]}>
      <View style={styles.picture}>
        {sideIcons && <IconCircle icon={sideIcons[0]} color="teal" size={52} />}
        <IconCircle icon={icon} color={color} size={96} />
        {sideIcons && <IconCircle icon={sideIcons[1]} color="indigo" size={52} />}
      </View>
      <Text role="heading" aria-level={2} variant="heading" style={styles.text}>
        {title}
      </Text>
      {message && (
        <Text color="secondaryText" style={styles.text}>
          {message}
        </Text>
      )}
      {actionLabel && <Button label={actionLabel} onPress={onAction} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    paddingHorizontal: 8,
    paddingVertical: 24,
  },
  padded: { paddingHorizontal: 16 },
  picture: { flexDirection: 'row', alignItems: 'center', gap: 10, marginBottom: 12 },
  text: { maxWidth: '100%', textAlign: 'center' },
  action: { minWidth: 228, maxWidth: '100%', marginTop: 10 },
});
