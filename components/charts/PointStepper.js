import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADII } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { useAnnouncement } from '../ui/useAnnouncement';

/** Shows the selected point of a chart, and steps to its neighbors without a precise tap. */
export function PointStepper({ text, index, pointCount, onSelect }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  useAnnouncement(text);
  return (
    <View style={[styles.row, { backgroundColor: colors.input, borderColor: colors.border }]}>
      <IconButton
        icon="chevron-left"
        label={t('evaluation.chart.previous')}
        disabled={index === 0}
        onPress={() => onSelect(index - 1)}
      />
      <Text variant="label" style={styles.text}>
        {text}
      </Text>
      <IconButton
        icon="chevron-right"
        label={t('evaluation.chart.next')}
        disabled={index === pointCount - 1}
        onPress={() => onSelect(index + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderRadius: RADII.input },
  text: { flex: 1, paddingVertical: 4, textAlign: 'center' },
});
