import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { withdrawFromResearch } from '../../actions/research/withdrawFromResearch';
import { OnboardingPage } from '../../components/onboarding/OnboardingPage';
import { ChoiceCard } from '../../components/ui/ChoiceCard';
import { Logo } from '../../components/ui/Logo';
import { CARD_GAP } from '../../constants/theme';
import { useProfile } from '../../context/ProfileContext';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';

const MODE_ICONS = { documentation: 'shield-lock-outline', research: 'flask-outline' };

export function ModeScreen({ navigation }) {
  const { t } = useTranslation();
  const services = useServices();
  const { mode: storedMode } = useProfile();
  const [selectedMode, setSelectedMode] = useState(storedMode);

  // storedMode is research when the user consented and then came back to this page.
  const [confirmMode] = useAction(async () => {
    if (selectedMode === 'research' && storedMode !== 'research') {
      navigation.navigate('Consent', { isOnboarding: true });
      return;
    }
    if (selectedMode !== storedMode) await withdrawFromResearch(services);
    navigation.navigate('Condition');
  });

  return (
    <OnboardingPage
      pageIndex={2}
      picture={<Logo size={84} />}
      title={t('setup.mode.title')}
      message={t('setup.mode.message')}
      onBack={() => navigation.goBack()}
      onContinue={confirmMode}
    >
      <View role="radiogroup" aria-label={t('setup.mode.title')} style={styles.choices}>
        {Object.entries(MODE_ICONS).map(([mode, icon]) => (
          <ChoiceCard
            key={mode}
            icon={icon}
            title={t(`setup.mode.${mode}.title`)}
            description={t(`setup.mode.${mode}.description`)}
            isSelected={mode === selectedMode}
            onPress={() => setSelectedMode(mode)}
          />
        ))}
      </View>
    </OnboardingPage>
  );
}

const styles = StyleSheet.create({
  choices: { gap: CARD_GAP, marginTop: 18 },
});
