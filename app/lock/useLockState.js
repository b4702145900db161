import { useEffect, useRef, useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import { hasGracePeriodEnded } from '../../lib/lock/hasGracePeriodEnded';

/**
 * isCovered holds from the move to the background, so that the first frame after a return shows
 * no content. isLocked holds from the launch, or from a return after the grace period.
 */
export function useLockState(isEnabled) {
  const { lifecycle, clock } = useServices();
  const [isLocked, setIsLocked] = useState(isEnabled);
  const [isCovered, setIsCovered] = useState(false);
  const absenceRef = useRef(null);

  useEffect(() => {
    if (!isEnabled) return undefined;
    // 'inactive' is ignored: Face ID and the notification center cause it.
    return lifecycle.subscribe((state) => {
      if (state === 'background' && !absenceRef.current) {
        const isSystemUiOpen = lifecycle.isSystemUiOpen();
        absenceRef.current = { startTime: clock.getNow(), isSystemUiOpen };
        setIsCovered(!isSystemUiOpen);
      } else if (state === 'active' && absenceRef.current) {
        if (hasGracePeriodEnded(absenceRef.current, clock.getNow())) setIsLocked(true);
        absenceRef.current = null;
        setIsCovered(false);
      }
    });
  }, [isEnabled, lifecycle, clock]);

  return {
    isLocked: isEnabled && isLocked,
    isCovered: isEnabled && isCovered,
    unlock: () => setIsLocked(false),
  };
}
