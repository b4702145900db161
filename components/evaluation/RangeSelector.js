import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CARD_GAP } from '../../constants/theme';
import { SegmentedControl } from '../ui/SegmentedControl';

const PRESET_DAY_COUNTS = [7, 30, 90];

/** dayCount is undefined while the range is custom. children appear under the control. */
export function RangeSelector({ dayCount, onSelectDayCount, onSelectCustom, children }) {
  const { t } = useTranslation();
  const options = [
    ...PRESET_DAY_COUNTS.map((count) => ({
      value: count,
      label: t('evaluation.dayCount', { count }),
    })),
    { value: 'custom', label: t('evaluation.range.custom') },
  ];
  return (
    <View style={styles.container}>
      <SegmentedControl
        label={t('evaluation.range.label')}
        options={options}
        value={dayCount ?? 'custom'}
        onChange={(value) => (value === 'custom' ? onSelectCustom() : onSelectDayCount(value))}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: CARD_GAP },
});
