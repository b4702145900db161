import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '../../components/ui/ListRow';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { CARD_GAP } from '../../constants/theme';
import { useProfile } from '../../context/ProfileContext';
import { useSettings } from '../../context/SettingsContext';
import { getConditionLabel } from '../../lib/modules/conditions';

export function SetupListHeader({ scope }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useProfile();
  const { isOnboarded } = useSettings();

  // During onboarding, Condition is the previous screen.
  const openCondition = () =>
    isOnboarded ? navigation.navigate('Condition') : navigation.goBack();

  return (
    <View style={styles.header}>
      {scope === 'daily' && (
        <ListRow
          icon="dna"
          title={getConditionLabel(profile, t) ?? t('setup.condition.none')}
          subtitle={t('setup.condition.title')}
          onPress={openCondition}
        />
      )}
      <SectionTitle>{t(`setup.list.${scope}.active`)}</SectionTitle>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: CARD_GAP, marginBottom: CARD_GAP },
});
