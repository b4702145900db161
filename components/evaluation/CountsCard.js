import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADII } from '../../constants/theme';
import { useFormatter } from '../../context/FormatterContext';
import { useTheme } from '../../context/ThemeContext';
import { listLabeledCounts } from '../../lib/evaluation/formatFigures';
import { Text } from '../ui/Text';
import { formatSubtitle } from './formatSubtitle';
import { SummaryCard } from './SummaryCard';

/** The counts of a yes/no or choice module. A full bar is all of its answers. */
export function CountsCard({ summary }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { colors } = useTheme();
  const { module, points } = summary;

  return (
    <SummaryCard
      icon={module.icon}
      color={module.color}
      title={module.label}
      subtitle={formatSubtitle(summary, t)}
    >
      {listLabeledCounts(summary, { t, formatter }).map(({ value, label, count }) => (
        <View
          key={String(value)}
          accessible
          role="img"
          aria-label={`${module.label}, ${label}: ${count}`}
          style={styles.count}
        >
          <View style={styles.texts}>
            <Text style={styles.label}>{label}</Text>
            <Text variant="bodyStrong">{count}</Text>
          </View>
          <View style={[styles.bar, { backgroundColor: colors.border }]}>
            <View
              style={[
                styles.bar,
                {
                  width: `${(100 * count) / points.length}%`,
                  backgroundColor: colors[value === false ? 'inputBorder' : module.color],
                },
              ]}
            />
          </View>
        </View>
      ))}
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  count: { gap: 4 },
  texts: { flexDirection: 'row', gap: 12 },
  label: { flex: 1 },
  bar: { height: 6, borderRadius: RADII.pill },
});
