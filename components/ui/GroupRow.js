import { StyleSheet, View } from 'react-native';

import { PAGE_PADDING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * A row of a RowGroup. With onPress it is a button with a chevron, unless trailing is given.
 * color marks an action row, such as "Delete all data", which has no chevron.
 */
export function GroupRow({ icon, label, description, value, color, trailing, ...containerProps }) {
  const { isLargeText } = useTheme();
  const Container = containerProps.onPress ? Touchable : View;
  const hasChevron = containerProps.onPress && !color && trailing === undefined;
  return (
    <Container style={styles.row} {...containerProps}>
      {icon && !isLargeText && <Icon name={icon} color={color ?? 'secondaryText'} />}
      <View style={styles.content}>
        <View style={styles.texts}>
          <Text variant={color ? 'bodyStrong' : 'body'} color={color}>
            {label}
          </Text>
          {description ? (
            <Text variant="caption" color="secondaryText">
              {description}
            </Text>
          ) : null}
        </View>
        {value ? (
          <Text variant="caption" color="secondaryText" style={styles.value}>
            {value}
          </Text>
        ) : null}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-right" color="secondaryText" size={20} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: PAGE_PADDING,
    paddingRight: 12,
    paddingVertical: 8,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  texts: { flexShrink: 1 },
  value: { flexShrink: 1 },
});
