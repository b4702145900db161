import { StyleSheet, View } from 'react-native';

import { CARD_GAP } from '../../constants/theme';
import { getDatePart } from '../../lib/timestamps';
import { ListContent } from '../layout/ListContent';
import { MonthTitle } from '../ui/MonthTitle';
import { FindingRow } from './FindingRow';

/** Lists findings, which are sorted newest first, with a heading above each month. */
export function FindingList({ findings, today, onOpen, onEndReached }) {
  function renderFinding({ item: finding, index }) {
    const date = getDatePart(finding.startAt);
    const previousDate = index > 0 ? getDatePart(findings[index - 1].startAt) : undefined;
    return (
      <View style={styles.item}>
        <MonthTitle date={date} previousDate={previousDate} today={today} />
        <FindingRow finding={finding} onPress={onOpen} />
      </View>
    );
  }

  return (
    <ListContent
      hasFloatingButton
      testID="finding-list"
      data={findings}
      renderItem={renderFinding}
      onEndReached={onEndReached}
    />
  );
}

const styles = StyleSheet.create({
  item: { gap: 8, marginBottom: CARD_GAP },
});
