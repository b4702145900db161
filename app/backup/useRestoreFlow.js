import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { inspectBackup, pickBackupFile } from '../../actions/backup/inspectBackup';
import { restoreBackup } from '../../actions/backup/restoreBackup';
import { discardPickedFiles } from '../../actions/cleanup/finishCleanup';
import { resumeUploads } from '../../actions/research/resumeUploads';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { BackupError } from '../../lib/backup/BackupError';
import { showToast } from '../../store/toastStore';
import { useCancellableTask } from './useCancellableTask';

/**
 * @typedef {{step: 'choose', refusalCode?: string}
 *   | {step: 'password', file: object, isPasswordWrong?: boolean}
 *   | {step: 'review', backup: object}
 *   | {step: 'done'}} RestoreState
 */

export function useRestoreFlow() {
  const { t } = useTranslation();
  const services = useServices();
  const { progress, runWithProgress, cancelTask } = useCancellableTask();
  const [state, setState] = useState({ step: 'choose' });
  const [password, setPassword] = useState('');

  useEffect(() => () => void discardPickedFiles(services), [services]);

  function showRefusal(error) {
    if (!(error instanceof BackupError)) throw error;
    if (error.code === 'wrongPassword') setState({ ...state, isPasswordWrong: true });
    else setState({ step: 'choose', refusalCode: error.code });
  }

  const inspectFile = (file) =>
    runWithProgress(async (onProgress) => {
      const backup = await inspectBackup(services, file, { password, onProgress });
      setState({ step: 'review', backup });
    });

  async function pickFile() {
    const file = await pickBackupFile(services);
    if (!file) return;
    setPassword('');
    setState(file.header.scrypt ? { step: 'password', file } : { step: 'choose' });
    if (!file.header.scrypt) await inspectFile(file);
  }

  const [chooseFile, isChoosing] = useAction(
    () => pickFile().catch(showRefusal),
    'backup.restore.openFailed',
  );
  const [submitPassword] = useAction(
    () => inspectFile(state.file).catch(showRefusal),
    'backup.restore.openFailed',
  );
  const [resumeResearch] = useAction(() => resumeUploads(services), 'backup.restore.resumeFailed');

  const [restoreDiary] = useAction(
    ({ shouldResumeResearch }) =>
      runWithProgress(async (onProgress) => {
        await restoreBackup(services, state.backup, onProgress);
        if (shouldResumeResearch) await resumeResearch();
        services.haptics.signalSuccess();
        showToast({ message: t('backup.restore.done') });
        setState({ step: 'done' });
      }).catch(showRefusal),
    'backup.restore.failed',
  );

  function changePassword(text) {
    setPassword(text);
    setState({ ...state, isPasswordWrong: false });
  }

  return {
    /** @type {RestoreState} */
    state,
    password,
    progress,
    isChoosing,
    chooseFile,
    changePassword,
    submitPassword,
    restoreDiary,
    cancelTask,
  };
}
