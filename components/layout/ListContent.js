import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FLOATING_BUTTON_CLEARANCE, PAGE_PADDING } from '../../constants/theme';

/** A screen's virtualized body. It scrolls clear of the home bar, or of a tab's floating button. */
export function ListContent({ hasFloatingButton = false, contentContainerStyle, ...listProps }) {
  const insets = useSafeAreaInsets();
  const paddingBottom = hasFloatingButton
    ? FLOATING_BUTTON_CLEARANCE
    : insets.bottom + PAGE_PADDING;

  return (
    <FlatList
      // By default, the next page loads only within 2 pixels of the end, so each scroll stops there.
      onEndReachedThreshold={2}
      windowSize={7}
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: PAGE_PADDING, paddingTop: 4 },
});
