import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useServices } from '../context/ServicesContext';
import { getCurrentTimestamp } from '../lib/timestamps';

// Below one second, so that timer drift never skips a displayed second.
const POLL_INTERVAL_MILLISECONDS = 250;

/** Returns the current timestamp, and renders again each second while the screen is focused. */
export function useNow() {
  const { clock } = useServices();
  const isFocused = useIsFocused();
  const [now, setNow] = useState(() => getCurrentTimestamp(clock));

  useEffect(() => {
    if (!isFocused) return undefined;
    const timer = setInterval(() => setNow(getCurrentTimestamp(clock)), POLL_INTERVAL_MILLISECONDS);
    return () => clearInterval(timer);
  }, [clock, isFocused]);

  return now;
}
