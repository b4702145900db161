import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PAGE_PADDING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { BackButton } from '../layout/BackButton';
import { Screen } from '../layout/Screen';
import { ScrollContent } from '../layout/ScrollContent';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { PageDots } from './PageDots';

const PAGE_COUNT = 3;

/** One welcome page. children follow the message, and the first page has no onBack. */
export function OnboardingPage({
  pageIndex,
  picture,
  title,
  message,
  onBack,
  onContinue,
  children,
}) {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Screen>
      <View style={styles.header}>{onBack && <BackButton onPress={onBack} />}</View>
      <ScrollContent contentContainerStyle={styles.content}>
        <View style={styles.picture}>{picture}</View>
        <Text
          role="heading"
          aria-level={1}
          variant={isLargeText ? 'heading' : 'title'}
          style={styles.text}
        >
          {title}
        </Text>
        <Text color="secondaryText" style={styles.text}>
          {message}
        </Text>
        {children}
      </ScrollContent>
      <View style={[styles.footer, { paddingBottom: insets.bottom + 12 }]}>
        <PageDots pageIndex={pageIndex} pageCount={PAGE_COUNT} />
        <Button label={t('common.continue')} onPress={onContinue} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56, justifyContent: 'center' },
  content: { justifyContent: 'center', paddingBottom: 48 },
  picture: { alignItems: 'center', marginBottom: 10 },
  text: { paddingHorizontal: 8, textAlign: 'center' },
  footer: { gap: 10, paddingHorizontal: PAGE_PADDING },
});
