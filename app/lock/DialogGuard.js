import { useEffect, useMemo, useRef } from 'react';

import { ServicesContext, useServices } from '../../context/ServicesContext';

/** Treats a dialog answered while isLocked as dismissed: iOS keeps alerts above the lock screen. */
export function DialogGuard({ isLocked, children }) {
  const services = useServices();
  const isLockedRef = useRef(isLocked);

  useEffect(() => {
    isLockedRef.current = isLocked;
  }, [isLocked]);

  const guardedServices = useMemo(() => {
    async function chooseButton(dialog) {
      const buttonId = await services.dialogs.choose(dialog);
      return isLockedRef.current ? null : buttonId;
    }
    return { ...services, dialogs: { choose: chooseButton } };
  }, [services]);

  return <ServicesContext value={guardedServices}>{children}</ServicesContext>;
}
