import { StyleSheet, View } from 'react-native';

import { PAGE_PADDING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

/** A row of a RowGroup that explains one topic in a short paragraph. */
export function TopicRow({ icon, color, title, text }) {
  const { isLargeText } = useTheme();
  return (
    <View style={styles.row}>
      {!isLargeText && <IconCircle icon={icon} color={color} size={40} />}
      <View style={styles.texts}>
        <Text role="heading" aria-level={3} variant="bodyStrong">
          {title}
        </Text>
        <Text color="secondaryText" style={styles.text}>
          {text}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12, padding: PAGE_PADDING },
  texts: { flex: 1, gap: 2 },
  text: { fontSize: 15, lineHeight: 21 },
});
