import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { Card } from './Card';
import { Icon } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

/**
 * A card with a status circle, texts and a chevron. leading replaces the circle, trailing replaces
 * the chevron, and children (such as badges) wrap in a row under the texts.
 */
export function ListRow({
  icon,
  color,
  leading,
  title,
  subtitle,
  trailing,
  children,
  style,
  ...cardProps
}) {
  const { isLargeText } = useTheme();
  const hasChevron = cardProps.onPress && !trailing;
  return (
    <Card style={[styles.row, style]} {...cardProps}>
      {leading}
      {icon && !isLargeText && <IconCircle icon={icon} color={color} />}
      <View style={[styles.texts, isLargeText && trailing && styles.fullWidth]}>
        <Text variant="bodyStrong">{title}</Text>
        {subtitle ? (
          <Text variant="caption" color="secondaryText">
            {subtitle}
          </Text>
        ) : null}
        {children ? <View style={styles.details}>{children}</View> : null}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-right" color="secondaryText" size={20} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 12, padding: 12 },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 0, gap: 1 },
  fullWidth: { flexBasis: '100%' },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6, marginTop: 5 },
});
