import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { FINDING_TYPES } from '../../constants/findingTypes';
import { PAGE_PADDING } from '../../constants/theme';
import { Chip } from '../ui/Chip';

/** The chips above the list. A selectedType of null stands for all types. */
export function TypeFilter({ selectedType, onSelect }) {
  const { t } = useTranslation();
  const { width: windowWidth } = useWindowDimensions();
  const scrollRef = useRef(null);
  const [centersByType, setCentersByType] = useState(new Map());
  const selectedCenter = centersByType.get(selectedType) ?? 0;

  // The chips can be wider than the window, and the selected one explains the list below.
  useEffect(() => {
    scrollRef.current.scrollTo({ x: Math.max(selectedCenter - windowWidth / 2, 0) });
  }, [selectedCenter, windowWidth]);

  function trackCenter(type, { x, width }) {
    setCentersByType((centers) => new Map(centers).set(type, x + width / 2));
  }

  return (
    <ScrollView
      ref={scrollRef}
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
          onLayout={(event) => trackCenter(type, event.nativeEvent.layout)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: 8, paddingHorizontal: PAGE_PADDING },
});
