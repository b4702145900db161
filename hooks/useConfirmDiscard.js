import { useTranslation } from 'react-i18next';

import { useConfirm } from './useConfirm';

/** Returns a function that asks whether to discard unsaved input, and resolves to the answer. */
export function useConfirmDiscard() {
  const { t } = useTranslation();
  const confirmAction = useConfirm();

  return function confirmDiscard() {
    return confirmAction({
      title: t('common.leave.title'),
      message: t('common.leave.message'),
      confirmLabel: t('common.leave.discard'),
      cancelLabel: t('common.leave.stay'),
    });
  };
}
