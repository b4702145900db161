import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADII } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';

export function PageDots({ pageIndex, pageCount }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={t('setup.welcome.step', { number: pageIndex + 1, total: pageCount })}
      style={styles.row}
    >
      {Array.from({ length: pageCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.dot,
            index === pageIndex
              ? { width: 22, backgroundColor: colors.red }
              : { backgroundColor: colors.border },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignSelf: 'center', gap: 6, paddingVertical: 8 },
  dot: { width: 8, height: 8, borderRadius: RADII.pill },
});
