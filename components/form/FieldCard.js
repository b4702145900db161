import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { Card } from '../ui/Card';
import { FieldError } from '../ui/FieldError';
import { IconCircle } from '../ui/IconCircle';
import { Text } from '../ui/Text';

const MIN_TITLE_WIDTH = 150;

/**
 * The frame of every field type. trailing sits beside the label, or under it if space is short.
 * clearButton always stays beside it.
 */
export function FieldCard({ module, hint, errorMessage, trailing, clearButton, children }) {
  const { fontScale, isLargeText } = useTheme();
  return (
    <Card
      role="group"
      testID={`field-${module.key}`}
      borderColor={errorMessage ? 'red' : 'border'}
      style={styles.card}
    >
      <View style={styles.header}>
        <View style={[styles.title, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}>
          {!isLargeText && <IconCircle icon={module.icon} color={module.color} size={36} />}
          <View style={styles.texts}>
            <Text variant="bodyStrong">{module.label}</Text>
            {hint ? (
              <Text variant="caption" color="secondaryText" numberOfLines={2}>
                {hint}
              </Text>
            ) : null}
          </View>
          {clearButton}
        </View>
        {trailing}
      </View>
      {children}
      <FieldError message={errorMessage} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingVertical: 10 },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  title: {
    // A growing control keeps its own width beside the title, and fills a row of its own.
    flexGrow: 1000,
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  texts: { flex: 1 },
});
