import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PAGE_PADDING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { IconCircle } from '../ui/IconCircle';
import { RowGroup } from '../ui/RowGroup';
import { Text } from '../ui/Text';

const TOPICS = [
  { key: 'sent', icon: 'chart-line', color: 'teal' },
  { key: 'kept', icon: 'cellphone-lock', color: 'green' },
  { key: 'withdrawal', icon: 'hand-back-left-outline', color: 'amber' },
  { key: 'child', icon: 'human-male-child', color: 'indigo' },
];

/** The text that CONSENT_VERSION stands for. */
export function ConsentText() {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  return (
    <>
      <Text role="heading" aria-level={2} variant="heading">
        {t('research.consent.heading')}
      </Text>
      <Text color="secondaryText" style={styles.introduction}>
        {t('research.consent.intro')}
      </Text>
      <RowGroup>
        {TOPICS.map(({ key, icon, color }) => (
          <View key={key} style={styles.topic}>
            {!isLargeText && <IconCircle icon={icon} color={color} size={40} />}
            <View style={styles.texts}>
              <Text role="heading" aria-level={3} variant="bodyStrong">
                {t(`research.consent.${key}.title`)}
              </Text>
              <Text color="secondaryText" style={styles.text}>
                {t(`research.consent.${key}.text`)}
              </Text>
            </View>
          </View>
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  introduction: { marginBottom: 4 },
  topic: { flexDirection: 'row', gap: 12, padding: PAGE_PADDING },
  texts: { flex: 1, gap: 2 },
  text: { fontSize: 15, lineHeight: 21 },
});
