import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StackHeader } from '../../components/layout/StackHeader';
import { Banner } from '../../components/ui/Banner';
import { Logo } from '../../components/ui/Logo';
import { RowGroup } from '../../components/ui/RowGroup';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { Text } from '../../components/ui/Text';
import { TopicRow } from '../../components/ui/TopicRow';
import { useProfile } from '../../context/ProfileContext';
import { useServices } from '../../context/ServicesContext';

export function AboutScreen() {
  const { t } = useTranslation();
  const { version } = useServices().appInfo;
  const { mode } = useProfile();

  const getTexts = (topic) => ({
    title: t(`about.${topic}.title`),
    text: t(`about.${topic}.text`),
  });
  const backupTopic = Platform.OS === 'ios' ? 'iphoneBackup' : 'androidBackup';
  const researchTopic = mode === 'research' ? 'researchOn' : 'researchOff';

  return (
    <Screen>
      <StackHeader title={t('settings.about')} />
      <ScrollContent>
        <View style={styles.introduction}>
          <Logo size={64} />
          <Text variant="heading">{t('common.appName')}</Text>
          <Text color="secondaryText" style={styles.tagline}>
            {t('about.tagline')}
          </Text>
        </View>
        <Banner
          icon="stethoscope"
          title={t('about.noAdvice.title')}
          message={t('about.noAdvice.text')}
        />

        <SectionTitle>{t('about.stored')}</SectionTitle>
        <RowGroup>
          <TopicRow icon="cellphone-lock" color="red" {...getTexts('diary')} />
          <TopicRow icon="cloud-outline" color="teal" {...getTexts(backupTopic)} />
        </RowGroup>

        <SectionTitle>{t('about.leaves')}</SectionTitle>
        <RowGroup>
          <TopicRow icon="export-variant" color="indigo" {...getTexts('sharing')} />
          <TopicRow icon="flask-outline" color="plum" {...getTexts(researchTopic)} />
          <TopicRow icon="play-circle-outline" color="green" {...getTexts('videos')} />
        </RowGroup>

        <SectionTitle>{t('about.credits')}</SectionTitle>
        <Text selectable variant="caption" color="secondaryText" style={styles.footnote}>
          {t('about.orphanet')}
        </Text>
        <Text variant="caption" color="secondaryText" style={styles.footnote}>
          {t('about.version', { version })}
        </Text>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: 6, paddingBottom: 8 },
  tagline: { textAlign: 'center' },
  footnote: { paddingHorizontal: 4 },
});
