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
  const { colors, fontScale } = useTheme();

  return (
    <>
      <View style={[styles.grid, { borderColor: colors.border }]}>
        {listEpisodeFigures(evaluation, { t, formatter }).map((figure) => (
          <View key={figure.id} accessible style={[styles.figure, { minWidth: 96 * fontScale }]}>
            <Text variant="subheading">{figure.value}</Text>
            <Text variant="caption">{figure.label}</Text>
            {figure.precedingValue !== null && (
              <Text variant="caption" color="secondaryText">
                {t('evaluation.before', { value: figure.precedingValue })}
              </Text>
            )}
          </View>
        ))}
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
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 10, paddingTop: 10, borderTopWidth: 1 },
  figure: { flexBasis: '33%', flexGrow: 1, paddingRight: 10 },
});
