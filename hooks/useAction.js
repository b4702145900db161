import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../context/ServicesContext';

/**
 * Wraps an asynchronous event handler: a call is ignored while another one is pending, and a
 * rejection shows the dialog with the texts `${errorKey}.title` and `${errorKey}.message`.
 * @returns {[(...parameters) => Promise<void>, boolean]} The handler, and whether it is pending.
 */
export function useAction(action, errorKey = 'common.saveFailed') {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const [isPending, setIsPending] = useState(false);
  const isPendingRef = useRef(false);

  async function runAction(...parameters) {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setIsPending(true);
    try {
      await action(...parameters);
    } catch (error) {
      console.warn(`Action failed with ${errorKey}`, error);
      dialogs.choose({
        title: t(`${errorKey}.title`),
        message: t(`${errorKey}.message`),
        buttons: [{ id: 'ok', label: t('common.ok') }],
      });
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return [runAction, isPending];
}
