import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { FINDING_TYPES } from '../../constants/findingTypes';
import { PAGE_PADDING } from '../../constants/theme';
import { Chip } from '../ui/Chip';

/** The chips above the list. A selectedType of null stands for all types. */
export function TypeFilter({ selectedType, onSelect }) {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('findings.filter.label')}
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {[null, ...Object.keys(FINDING_TYPES)].map((type) => (
        <Chip
          key={type ?? 'all'}
          label={t(type ? `findings.types.${type}` : 'findings.filter.all')}
          isSelected={type === selectedType}
          onPress={() => onSelect(type)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: 8, paddingHorizontal: PAGE_PADDING },
});
