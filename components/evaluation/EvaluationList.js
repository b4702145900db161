import { useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CARD_GAP, PAGE_PADDING } from '../../constants/theme';
import { listScreenItems } from '../../lib/evaluation/listScreenItems';
import { ListContent } from '../layout/ListContent';
import { EvaluationItem } from './EvaluationItem';

// On each side: the page's padding, and a card's padding and border.
const CHART_INSET = 2 * (PAGE_PADDING + PAGE_PADDING + 1);

/** Shows header, and under it evaluation, or placeholder while there is none. */
export function EvaluationList({ evaluation, header, placeholder, onOpenFinding }) {
  const [width, setWidth] = useState(useWindowDimensions().width);
  const items = useMemo(() => (evaluation ? listScreenItems(evaluation) : []), [evaluation]);

  // A tab that is hidden reports the width 0.
  function updateWidth({ nativeEvent: { layout } }) {
    if (layout.width > 0) setWidth(layout.width);
  }

  return (
    <ListContent
      hasFloatingButton
      testID="evaluation-list"
      data={items}
      renderItem={({ item }) => (
        <View style={styles.item}>
          <EvaluationItem
            item={item}
            evaluation={evaluation}
            chartWidth={width - CHART_INSET}
            onOpenFinding={onOpenFinding}
          />
        </View>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={placeholder}
      initialNumToRender={5}
      maxToRenderPerBatch={4}
      onLayout={updateWidth}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  item: { paddingTop: CARD_GAP },
});
