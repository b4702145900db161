import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { recordBackup, saveBackup, shareBackup } from '../../actions/backup/createBackup';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';
import { validatePassword } from '../../lib/backup/validatePassword';
import { useCancellableTask } from './useCancellableTask';

export function useBackupFlow() {
  const { t } = useTranslation();
  const services = useServices();
  const confirmAction = useConfirm();
  const { progress, runWithProgress, cancelTask } = useCancellableTask();
  const [form, setForm] = useState({ isProtected: true, password: '', repetition: '' });
  const [errors, setErrors] = useState({});
  const [isTooLarge, setIsTooLarge] = useState(false);
  const [savedBackup, setSavedBackup] = useState(null);

  function changeForm(changes) {
    setForm((previousForm) => ({ ...previousForm, ...changes }));
    setErrors({});
  }

  async function shareAndConfirm(options) {
    const backup = await shareBackup(services, { ...options, title: t('backup.shareTitle') });
    const isSaved = await confirmAction({
      title: t('backup.shareQuestion.title'),
      message: t('backup.shareQuestion.message'),
      confirmLabel: t('backup.shareQuestion.confirm'),
      cancelLabel: t('backup.shareQuestion.cancel'),
      isDestructive: false,
    });
    if (!isSaved) return null;
    await recordBackup(services, backup);
    return backup;
  }

  const [runBackup] = useAction(async (createBackup) => {
    const formErrors = form.isProtected ? validatePassword(form.password, form.repetition) : {};
    setErrors(formErrors);
    if (Object.keys(formErrors).length > 0) return;

    const password = form.isProtected ? form.password : null;
    try {
      await runWithProgress(async (onProgress) => {
        const backup = await createBackup({ password, onProgress });
        if (backup) services.haptics.signalSuccess();
        setSavedBackup(backup);
      });
    } catch (error) {
      if (error.code !== 'tooLarge') throw error;
      setIsTooLarge(true);
    }
  }, 'backup.failed');

  return {
    form,
    errors,
    isTooLarge,
    progress,
    savedBackup,
    changeForm,
    cancelTask,
    saveToDirectory: () => runBackup((options) => saveBackup(services, options)),
    shareFile: () => runBackup(shareAndConfirm),
  };
}
