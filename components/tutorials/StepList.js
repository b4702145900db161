import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADII } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { Card } from '../ui/Card';
import { SectionTitle } from '../ui/SectionTitle';
import { Text } from '../ui/Text';

export function StepList({ steps }) {
  const { t } = useTranslation();
  const { getTint, isLargeText } = useTheme();
  return (
    <>
      <SectionTitle>{t('tutorials.steps')}</SectionTitle>
      <Card role="list" style={styles.list}>
        {steps.map((step, index) => (
          <View
            key={step}
            accessible
            role="listitem"
            style={[styles.step, !isLargeText && styles.row]}
          >
            <View style={[styles.number, { backgroundColor: getTint('red') }]}>
              <Text variant="label" color="red">
                {index + 1}
              </Text>
            </View>
            <Text style={!isLargeText && styles.rowText}>{step}</Text>
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: 16 },
  step: { alignItems: 'flex-start', columnGap: 12, rowGap: 4 },
  row: { flexDirection: 'row' },
  number: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 8,
    borderRadius: RADII.pill,
  },
  rowText: { flex: 1, marginTop: 3 },
});
