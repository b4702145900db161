import { useRef, useState } from 'react';

import { useAlert } from './useAlert';

/**
 * Wraps an asynchronous event handler: a call is ignored while another one is pending, and a
 * rejection shows the dialog with the texts `${errorKey}.title` and `${errorKey}.message`.
 * @returns {[(...parameters) => Promise<void>, boolean]} The handler, and whether it is pending.
 */
export function useAction(action, errorKey = 'common.saveFailed') {
  const showAlert = useAlert();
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
      showAlert(errorKey);
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return [runAction, isPending];
}
