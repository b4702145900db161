import { useRef } from 'react';

import { useServices } from '../context/ServicesContext';

const DOUBLE_TAP_MILLISECONDS = 600;

/**
 * A write ends before the second tap of a double tap, and can move another control under it.
 * After startGuard, the handlers that guardHandler returns do nothing for DOUBLE_TAP_MILLISECONDS.
 */
export function useDoubleTapGuard() {
  const { clock } = useServices();
  const startTimeRef = useRef(-Infinity);

  function startGuard() {
    startTimeRef.current = clock.getNow().getTime();
  }

  function guardHandler(handler) {
    return (...parameters) => {
      const elapsedMilliseconds = Math.abs(clock.getNow().getTime() - startTimeRef.current);
      return elapsedMilliseconds < DOUBLE_TAP_MILLISECONDS ? undefined : handler(...parameters);
    };
  }

  return { startGuard, guardHandler };
}
