import { FlatList, StyleSheet, View } from 'react-native';

import { CARD_GAP, FLOATING_BUTTON_CLEARANCE, PAGE_PADDING } from '../../constants/theme';
import { useFormatter } from '../../context/FormatterContext';
import { getMonthStart } from '../../lib/dates';
import { SectionTitle } from '../ui/SectionTitle';
import { FindingRow } from './FindingRow';

/** Lists findings, which are sorted newest first, with a heading above each month. */
export function FindingList({ findings, today, onOpen, onEndReached }) {
  const { formatDate } = useFormatter();

  function renderFinding({ item: finding, index }) {
    const monthStart = getMonthStart(finding.startAt);
    const isFirstOfMonth = index === 0 || getMonthStart(findings[index - 1].startAt) !== monthStart;
    const isThisYear = monthStart.slice(0, 4) === today.slice(0, 4);
    return (
      <View style={styles.item}>
        {isFirstOfMonth && (
          <SectionTitle>{formatDate(monthStart, isThisYear ? 'month' : 'monthYear')}</SectionTitle>
        )}
        <FindingRow finding={finding} onPress={onOpen} />
      </View>
    );
  }

  return (
    <FlatList
      testID="finding-list"
      data={findings}
      renderItem={renderFinding}
      onEndReached={onEndReached}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: PAGE_PADDING,
    paddingTop: 4,
    paddingBottom: FLOATING_BUTTON_CLEARANCE,
  },
  item: { gap: 8, marginBottom: CARD_GAP },
});
