import { useEffect, useImperativeHandle, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

import { CARD_GAP } from '../../constants/theme';
import { ScrollContent } from './ScrollContent';

const RETRY_DELAY_MILLISECONDS = 100;

const renderScrollContent = (scrollViewProps) => <ScrollContent {...scrollViewProps} />;
const Separator = () => <View style={styles.separator} />;

/**
 * ScrollContent for a form of any length: it mounts the first fields, and those within a screen of
 * the viewport. A field can be unmounted, so its input has to be stored outside it.
 * @param {{ref: React.Ref<{scrollToIndex: (index: number) => void}>}} props Also FlatList's props.
 */
export function FormList({ ref, ...listProps }) {
  const isMotionReduced = useReducedMotion();
  const listRef = useRef(null);
  const retryTimerRef = useRef(null);

  const cancelRetry = () => clearTimeout(retryTimerRef.current);

  async function scrollToIndex(index) {
    cancelRetry();
    // While the keyboard closes, KeyboardAwareScrollView overrides any other scroll.
    await KeyboardController.dismiss();
    listRef.current?.scrollToIndex({ index, viewOffset: CARD_GAP, animated: !isMotionReduced });
  }

  // A field that was never mounted has no offset. Showing the end of the last known one mounts more.
  function scrollTowardIndex({ index, highestMeasuredFrameIndex }) {
    listRef.current.scrollToIndex({
      index: highestMeasuredFrameIndex,
      viewPosition: 1,
      animated: false,
    });
    retryTimerRef.current = setTimeout(() => scrollToIndex(index), RETRY_DELAY_MILLISECONDS);
  }

  useImperativeHandle(ref, () => ({ scrollToIndex }));
  useEffect(() => cancelRetry, []);

  return (
    <FlatList
      ref={listRef}
      renderScrollComponent={renderScrollContent}
      initialNumToRender={6}
      windowSize={3}
      // On Android, detaching a clipped TextInput takes its focus and closes the keyboard.
      removeClippedSubviews={false}
      onScrollToIndexFailed={scrollTowardIndex}
      onScrollBeginDrag={cancelRetry}
      ItemSeparatorComponent={Separator}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponentStyle={styles.footer}
      contentContainerStyle={styles.content}
      style={styles.list}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  // FlatList finds no item at an offset inside a flex gap, and then mounts the whole list.
  content: { gap: 0, paddingTop: 0 },
  header: { paddingBottom: CARD_GAP },
  separator: { height: CARD_GAP },
  footer: { gap: CARD_GAP, paddingTop: CARD_GAP },
});
