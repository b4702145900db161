import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../context/FormatterContext';
import { listHeadlines } from '../../lib/evaluation/listHeadlines';
import { StatTile } from '../ui/StatTile';

export function HeadlineTiles({ evaluation }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <View style={styles.row}>
      {listHeadlines(evaluation, { t, formatter }).map((headline) => (
        <StatTile key={headline.label} {...headline} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
