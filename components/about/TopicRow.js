import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { IconCircle } from '../ui/IconCircle';
import { Text } from '../ui/Text';

/** A row of a RowGroup that explains one topic in a short paragraph. */
export function TopicRow({ icon, color, title, text }) {
  const { isLargeText } = useTheme();
  return (
    <View accessible style={styles.row}>
      {!isLargeText && <IconCircle icon={icon} color={color} size={40} />}
      <View style={styles.texts}>
        <Text variant="bodyStrong">{title}</Text>
        <Text color="secondaryText" style={styles.text}>
          {text}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12, padding: 14 },
  texts: { flex: 1, gap: 2 },
  text: { fontSize: 14, lineHeight: 20 },
});
