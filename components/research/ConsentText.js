import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RowGroup } from '../ui/RowGroup';
import { Text } from '../ui/Text';
import { TopicRow } from '../ui/TopicRow';

const TOPICS = [
  { key: 'sent', icon: 'chart-line', color: 'teal' },
  { key: 'kept', icon: 'cellphone-lock', color: 'green' },
  { key: 'withdrawal', icon: 'hand-back-left-outline', color: 'amber' },
  { key: 'child', icon: 'human-male-child', color: 'indigo' },
];

/** The text that CONSENT_VERSION stands for. */
export function ConsentText() {
  const { t } = useTranslation();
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
          <TopicRow
            key={key}
            icon={icon}
            color={color}
            title={t(`research.consent.${key}.title`)}
            text={t(`research.consent.${key}.text`)}
          />
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  introduction: { marginBottom: 4 },
});
