import { useEffect, useEffectEvent } from 'react';

import { Toast } from '../../components/layout/Toast';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { hideToast, useToastStore } from '../../store/toastStore';

const MESSAGE_DURATION_MILLISECONDS = 3000;
const ACTION_DURATION_MILLISECONDS = 10_000;

export function ToastHost() {
  const toast = useToastStore((state) => state.toast);
  const { startGuard, guardHandler } = useDoubleTapGuard();
  const handleToastShown = useEffectEvent(startGuard);

  useEffect(() => {
    if (!toast) return undefined;
    handleToastShown();
    const duration = toast.onAction ? ACTION_DURATION_MILLISECONDS : MESSAGE_DURATION_MILLISECONDS;
    const timer = setTimeout(hideToast, duration);
    return () => clearTimeout(timer);
  }, [toast]);

  useEffect(() => hideToast, []);

  function runToastAction() {
    hideToast();
    toast.onAction();
  }

  if (!toast) return null;
  return (
    <Toast
      message={toast.message}
      actionLabel={toast.actionLabel}
      onAction={guardHandler(runToastAction)}
      onDismiss={hideToast}
    />
  );
}
