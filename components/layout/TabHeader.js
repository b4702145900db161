import { StyleSheet, View } from 'react-native';

import { BAR_MAX_FONT_SCALE, PAGE_PADDING } from '../../constants/theme';
import { Text } from '../ui/Text';

/** The header of a tab. children are its IconButtons. */
export function TabHeader({ title, subtitle, children }) {
  return (
    <View style={styles.header}>
      <View style={styles.texts}>
        <Text
          role="heading"
          aria-level={1}
          variant="title"
          color="red"
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="secondaryText" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: PAGE_PADDING,
    paddingRight: 4,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
});
