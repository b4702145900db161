import { StyleSheet, View } from 'react-native';

import { RADII } from '../../constants/theme';
import { useFormatter } from '../../context/FormatterContext';
import { useTheme } from '../../context/ThemeContext';
import { getDayOfMonth } from '../../lib/diary/dayLabels';
import { Text } from '../ui/Text';

const DIAMETER = 44;
const MAX_FONT_SCALE = 1.4;

export function DateCircle({ date, color }) {
  const { getTint, fontScale } = useTheme();
  const { formatDate } = useFormatter();
  const size = DIAMETER * Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE);
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: getTint(color) }]}>
      <Text
        variant="overline"
        color={color}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.weekday}
      >
        {formatDate(date, 'weekdayShort')}
      </Text>
      <Text color={color} maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.number}>
        {getDayOfMonth(date)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
  weekday: { fontSize: 10, lineHeight: 12, letterSpacing: 0 },
  number: { lineHeight: 18, fontWeight: '700' },
});
