import { useCallback, useEffect, useState } from 'react';

import { useForeground } from './useForeground';

/**
 * Reads a status that the user can change in the phone's settings, and reads it again on return.
 * @param {() => Promise<unknown>} readStatus Must keep its identity, as a service's method does.
 * @returns {[unknown, () => Promise<void>]} The status, undefined until known, and its reloader.
 */
export function useDeviceStatus(readStatus) {
  const [status, setStatus] = useState();
  const reloadStatus = useCallback(
    () => readStatus().then(setStatus, (error) => console.warn('readStatus failed', error)),
    [readStatus],
  );

  useForeground(reloadStatus);
  useEffect(() => {
    reloadStatus();
  }, [reloadStatus]);

  return [status, reloadStatus];
}
