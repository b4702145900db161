import { useTranslation } from 'react-i18next';

import { OnboardingPage } from '../../components/onboarding/OnboardingPage';
import { ReportPicture } from '../../components/onboarding/ReportPicture';

export function OverviewScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <OnboardingPage
      pageIndex={1}
      picture={<ReportPicture />}
      title={t('setup.overview.title')}
      message={t('setup.overview.message')}
      onBack={() => navigation.goBack()}
      onContinue={() => navigation.navigate('Mode')}
    />
  );
}
