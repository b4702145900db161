import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { Card } from './Card';
import { Icon } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

/** One option of a single choice. Wrap the cards in a View with role="radiogroup". */
export function ChoiceCard({ title, description, icon, isSelected, onPress }) {
  const { isLargeText } = useTheme();
  const accentColor = isSelected ? 'red' : 'secondaryText';
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      borderColor={isSelected ? 'red' : 'border'}
      style={[styles.card, isSelected && styles.selected]}
    >
      {icon && !isLargeText && <IconCircle icon={icon} color={accentColor} />}
      <View style={styles.texts}>
        <Text variant="bodyStrong">{title}</Text>
        {description && (
          <Text variant="caption" color="secondaryText">
            {description}
          </Text>
        )}
      </View>
      <Icon name={isSelected ? 'radiobox-marked' : 'radiobox-blank'} color={accentColor} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 14 },
  selected: { borderWidth: 2, padding: 13 },
  texts: { flex: 1, gap: 2 },
});
