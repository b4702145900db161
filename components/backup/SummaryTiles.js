import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CARD_GAP } from '../../constants/theme';
import { useFormatter } from '../../context/FormatterContext';
import { StatTile } from '../ui/StatTile';
import { Text } from '../ui/Text';

const TILE_ROWS = [
  { entries: 'entryCount', findings: 'findingCount' },
  { photos: 'photoCount', medicines: 'medicineCount' },
];

/** @param {{summary: import('../../db/backup').DiarySummary}} props */
export function SummaryTiles({ summary }) {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatter();
  const { firstEntryDate, lastEntryDate } = summary;
  return (
    <>
      {TILE_ROWS.map((tiles, index) => (
        <View key={index} style={styles.row}>
          {Object.entries(tiles).map(([name, countKey]) => (
            <StatTile
              key={name}
              value={formatNumber(summary[countKey])}
              label={t(`backup.summary.${name}`, { count: summary[countKey] })}
            />
          ))}
        </View>
      ))}
      {firstEntryDate && lastEntryDate && summary.entryCount > 1 && (
        <Text variant="caption" color="secondaryText">
          {t('backup.summary.period', {
            firstDate: formatDate(firstEntryDate, 'medium'),
            lastDate: formatDate(lastEntryDate, 'medium'),
          })}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: CARD_GAP },
});
