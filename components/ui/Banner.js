import { StyleSheet, View } from 'react-native';

import { RADII } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

/** A tinted notice. children are its compact buttons. isAlert makes screen readers announce it. */
export function Banner({
  icon = 'information-outline',
  color = 'amber',
  title,
  message,
  isAlert = false,
  children,
}) {
  const { getTint, isLargeText } = useTheme();
  useAnnouncement(isAlert ? (title ?? message) : null);
  return (
    <View style={[styles.banner, { backgroundColor: getTint(color) }]}>
      {!isLargeText && <Icon name={icon} color={color} />}
      <View style={styles.content}>
        <View accessible role={isAlert ? 'alert' : undefined} style={styles.texts}>
          {title && <Text variant="bodyStrong">{title}</Text>}
          {message && <Text style={styles.message}>{message}</Text>}
        </View>
        {children ? <View style={styles.actions}>{children}</View> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: 12, padding: 14, borderRadius: RADII.card },
  content: { flex: 1, gap: 8 },
  texts: { gap: 2 },
  message: { fontSize: 14, lineHeight: 20 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12, marginVertical: -4 },
});
