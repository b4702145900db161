import { useTranslation } from 'react-i18next';

import { useServices } from '../context/ServicesContext';

/** Returns a function that shows a two-button dialog and resolves to whether it was confirmed. */
export function useConfirm() {
  const { t } = useTranslation();
  const { dialogs } = useServices();

  return async function confirmAction({
    title,
    message,
    confirmLabel = t('common.delete'),
    cancelLabel = t('common.cancel'),
    isDestructive = true,
  }) {
    const buttonId = await dialogs.choose({
      title,
      message,
      buttons: [
        { id: 'cancel', label: cancelLabel, style: 'cancel' },
        { id: 'confirm', label: confirmLabel, style: isDestructive ? 'destructive' : undefined },
      ],
    });
    return buttonId === 'confirm';
  };
}
