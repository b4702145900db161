import { useTranslation } from 'react-i18next';

import { DiaryPicture } from '../../components/onboarding/DiaryPicture';
import { OnboardingPage } from '../../components/onboarding/OnboardingPage';
import { Button } from '../../components/ui/Button';

export function WelcomeScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <OnboardingPage
      pageIndex={0}
      picture={<DiaryPicture />}
      title={t('setup.welcome.title')}
      message={t('setup.welcome.message')}
      onContinue={() => navigation.navigate('Overview')}
    >
      <Button
        variant="text"
        icon="backup-restore"
        label={t('setup.welcome.restore')}
        onPress={() => navigation.navigate('Restore')}
      />
    </OnboardingPage>
  );
}
