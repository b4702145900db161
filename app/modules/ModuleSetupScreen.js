import { useTranslation } from 'react-i18next';

import { completeOnboarding, saveSetup } from '../../actions/setup/saveSetup';
import { Footer } from '../../components/layout/Footer';
import { QueryContent } from '../../components/layout/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { Button } from '../../components/ui/Button';
import { useServices } from '../../context/ServicesContext';
import { useSettings } from '../../context/SettingsContext';
import { useAction } from '../../hooks/useAction';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { hasSetupChanges } from '../../lib/modules/setup';
import { showToast } from '../../store/toastStore';
import { SetupList } from './SetupList';
import { useSetupDraft } from './useSetupDraft';

export function ModuleSetupScreen({ route }) {
  const { t } = useTranslation();
  const services = useServices();
  const { isOnboarded } = useSettings();
  const scope = route.params?.scope ?? 'daily';
  const query = useSetupDraft(scope);
  const { savedSetup, draftSetup } = query.data ?? {};
  const hasChanges = hasSetupChanges(savedSetup, draftSetup);
  const leaveScreen = useLeaveGuard(hasChanges);

  const [submitSetup, isSaving] = useAction(async () => {
    if (isOnboarded) {
      await saveSetup(services, draftSetup);
      if (hasChanges) showToast({ message: t('setup.list.saved') });
      leaveScreen();
    } else {
      await completeOnboarding(services, draftSetup);
    }
    services.haptics.signalSuccess();
  });

  return (
    <Screen>
      <StackHeader title={t(`setup.list.${scope}.title`)} />
      <QueryContent query={query}>
        {() => (
          <>
            <SetupList setup={draftSetup} />
            <Footer>
              <Button
                label={t('common.save')}
                disabled={scope === 'daily' && draftSetup.activeKeys.length === 0}
                isPending={isSaving}
                onPress={submitSetup}
              />
            </Footer>
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
