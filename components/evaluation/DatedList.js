import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

const INITIAL_ROW_COUNT = 3;
const PAGE_SIZE = 20;

/**
 * Shows the first few items, and further ones on request.
 * @param {{items: object[], formatItem: (item: object) => {date: string, text: string}}} props
 */
export function DatedList({ items, formatItem }) {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const hiddenCount = items.length - rowCount;

  return (
    <>
      {items
        .slice(0, rowCount)
        .map(formatItem)
        .map(({ date, text }, index) => (
          <View key={index} accessible>
            <Text variant="caption" color="secondaryText">
              {date}
            </Text>
            <Text>{text}</Text>
          </View>
        ))}
      {hiddenCount > 0 && (
        <Button
          variant="text"
          isCompact
          label={t('evaluation.showMore', { moreCount: Math.min(hiddenCount, PAGE_SIZE) })}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
          style={styles.button}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start' },
});
