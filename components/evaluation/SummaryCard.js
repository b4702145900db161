import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { Card } from '../ui/Card';
import { IconCircle } from '../ui/IconCircle';
import { Text } from '../ui/Text';

/** A card of the evaluation. figure and figureLabel are its optional headline number. */
export function SummaryCard({ icon, color, title, subtitle, figure, figureLabel, children }) {
  const { isLargeText, isNarrow } = useTheme();
  const isSubtitleBelow = isNarrow && Boolean(figure);
  const subtitleText = subtitle ? (
    <Text variant="caption" color="secondaryText">
      {subtitle}
    </Text>
  ) : null;
  return (
    <Card style={styles.card}>
      <View style={isLargeText ? styles.stackedHeader : styles.header}>
        {!isLargeText && <IconCircle icon={icon} color={color} size={36} />}
        <View style={!isLargeText && styles.titles}>
          <Text role="heading" aria-level={2} variant="bodyStrong">
            {title}
          </Text>
          {!isSubtitleBelow && subtitleText}
        </View>
        {figure && (
          <View accessible style={!isLargeText && styles.figure}>
            <Text variant="heading">{figure}</Text>
            <Text variant="caption" color="secondaryText">
              {figureLabel}
            </Text>
          </View>
        )}
      </View>
      {isSubtitleBelow && subtitleText}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  stackedHeader: { gap: 4 },
  titles: { flex: 1 },
  figure: { maxWidth: '50%', alignItems: 'flex-end' },
});
