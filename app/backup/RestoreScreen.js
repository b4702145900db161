import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { ChooseFileView } from '../../components/backup/ChooseFileView';
import { EnterPasswordView } from '../../components/backup/EnterPasswordView';
import { ProgressView } from '../../components/backup/ProgressView';
import { QueryContent } from '../../components/layout/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { useSettings } from '../../context/SettingsContext';
import { getDiarySummary } from '../../db/backup';
import { useQuery } from '../../hooks/useQuery';
import { RestoreReview } from './RestoreReview';
import { useRestoreFlow } from './useRestoreFlow';

function RestoreContent() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isOnboarded } = useSettings();
  const summaryQuery = useQuery(getDiarySummary);
  const { state, progress, ...flow } = useRestoreFlow();
  const isFinished = state.step === 'done' && !progress;

  // A reset, so that no screen keeps state that belongs to the replaced diary.
  useEffect(() => {
    if (isFinished) navigation.reset({ routes: [{ name: isOnboarded ? 'Tabs' : 'Welcome' }] });
  }, [isFinished, isOnboarded, navigation]);

  if (state.step === 'done') return null;
  if (progress) {
    return (
      <ProgressView
        icon="backup-restore"
        title={t(state.step === 'review' ? 'backup.progress.restoring' : 'backup.progress.opening')}
        progress={progress}
        onCancel={flow.cancelTask}
      />
    );
  }
  if (state.step === 'choose') {
    return (
      <ChooseFileView
        refusalCode={state.refusalCode}
        isPending={flow.isChoosing}
        onChooseFile={flow.chooseFile}
      />
    );
  }
  if (state.step === 'password') {
    return (
      <EnterPasswordView
        fileName={state.file.name}
        password={flow.password}
        isPasswordWrong={state.isPasswordWrong}
        onChangePassword={flow.changePassword}
        onSubmit={flow.submitPassword}
        onChooseFile={flow.chooseFile}
      />
    );
  }
  return (
    <QueryContent query={summaryQuery}>
      {(currentSummary) => (
        <RestoreReview
          backup={state.backup}
          currentSummary={currentSummary}
          onRestore={flow.restoreDiary}
          onChooseFile={flow.chooseFile}
        />
      )}
    </QueryContent>
  );
}

export function RestoreScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader title={t('backup.restore.title')} />
      <RestoreContent />
    </Screen>
  );
}
