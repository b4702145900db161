import { StyleSheet, View } from 'react-native';

import { RADII } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { Icon } from './Icon';
import { Text } from './Text';

export function Badge({ label, icon, color = 'secondaryText' }) {
  const { getTint } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: getTint(color) }]}>
      {icon && <Icon name={icon} color={color} size={13} />}
      <Text variant="badge" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: RADII.badge,
  },
  label: { flexShrink: 1 },
});
