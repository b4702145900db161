import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';

// A spinner would only flash during a shorter load.
const SPINNER_DELAY_MILLISECONDS = 250;

export function LoadingState() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isSpinnerVisible, setIsSpinnerVisible] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsSpinnerVisible(true), SPINNER_DELAY_MILLISECONDS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View style={styles.container}>
      {isSpinnerVisible && (
        <ActivityIndicator size="large" color={colors.red} aria-label={t('common.loading')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, minHeight: 120, alignItems: 'center', justifyContent: 'center' },
});
