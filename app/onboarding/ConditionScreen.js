import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Footer } from '../../components/layout/Footer';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StackHeader } from '../../components/layout/StackHeader';
import { ConditionChoice } from '../../components/onboarding/ConditionChoice';
import { Button } from '../../components/ui/Button';
import { Text } from '../../components/ui/Text';
import { useProfile } from '../../context/ProfileContext';
import { useSettings } from '../../context/SettingsContext';
import { useAction } from '../../hooks/useAction';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useChangeCondition } from './useChangeCondition';

export function ConditionScreen({ navigation }) {
  const { t } = useTranslation();
  const profile = useProfile();
  const { isOnboarded } = useSettings();
  const changeCondition = useChangeCondition();
  const [conditionCode, setConditionCode] = useState(profile.conditionCode);
  const [typedName, setTypedName] = useState(profile.conditionLabel ?? '');

  const conditionLabel = (conditionCode === 'other' && typedName.trim()) || null;
  const hasUnsavedName = conditionLabel !== null && conditionLabel !== profile.conditionLabel;
  const leaveScreen = useLeaveGuard(
    hasUnsavedName || (isOnboarded && conditionCode !== profile.conditionCode),
  );

  const [saveCondition, isSaving] = useAction(async () => {
    await changeCondition({ conditionCode, conditionLabel });
    if (isOnboarded) leaveScreen();
    else navigation.navigate('ModuleSetup');
  });

  const isSkipping = !isOnboarded && conditionCode === null;
  const onboardingLabelKey = isSkipping ? 'setup.condition.skip' : 'common.continue';

  return (
    <Screen>
      <StackHeader title={t('setup.condition.title')} />
      <ScrollContent>
        <Text role="heading" aria-level={2} variant="heading">
          {t('setup.condition.question')}
        </Text>
        <Text color="secondaryText">
          {t(isOnboarded ? 'setup.condition.laterMessage' : 'setup.condition.firstMessage')}
        </Text>
        <ConditionChoice
          conditionCode={conditionCode}
          typedName={typedName}
          onSelect={setConditionCode}
          onChangeName={setTypedName}
        />
        {conditionCode !== null && (
          <Button
            variant="text"
            label={t('setup.condition.remove')}
            onPress={() => setConditionCode(null)}
          />
        )}
      </ScrollContent>
      <Footer>
        <Button
          variant={isSkipping ? 'outline' : 'primary'}
          label={t(isOnboarded ? 'common.save' : onboardingLabelKey)}
          isPending={isSaving}
          onPress={saveCondition}
        />
      </Footer>
    </Screen>
  );
}
