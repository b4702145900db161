import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../context/FormatterContext';
import { useTheme } from '../../context/ThemeContext';
import { formatPrecedingPeriod, listEpisodeFigures } from '../../lib/evaluation/formatFigures';
import { Text } from '../ui/Text';

/** The episode figures, each beside its value in the preceding period. */
export function EpisodeFigures({ evaluation }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { colors, isLargeText } = useTheme();

  return (
    <>
      <View>
        {listEpisodeFigures(evaluation, { t, formatter }).map(
          ({ id, label, value, precedingValue }) => (
            <View
              key={id}
              accessible
              style={[styles.figure, !isLargeText && styles.row, { borderColor: colors.border }]}
            >
              <Text variant="caption" style={!isLargeText && styles.label}>
                {label}
              </Text>
              <Text variant="label">{value}</Text>
              {precedingValue !== null && (
                <Text
                  variant="caption"
                  color="secondaryText"
                  style={!isLargeText && styles.preceding}
                >
                  {t('evaluation.before', { value: precedingValue })}
                </Text>
              )}
            </View>
          ),
        )}
      </View>
      {evaluation.preceding && (
        <Text variant="caption" color="secondaryText">
          {formatPrecedingPeriod(evaluation, { t, formatter })}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  figure: { paddingVertical: 5, borderTopWidth: 1 },
  row: { flexDirection: 'row', alignItems: 'baseline', gap: 10 },
  label: { flex: 1 },
  preceding: { width: '32%' },
});
