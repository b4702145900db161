import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useServices } from '../context/ServicesContext';
import { getCurrentTimestamp } from '../lib/timestamps';

// Below one second, so that timer drift never skips a displayed second.
const POLL_INTERVAL_MILLISECONDS = 250;

/** Returns the current timestamp, and renders again each second while the screen is focused. */
export function useNow() {
  const { clock } = useServices();
  const [now, setNow] = useState(() => getCurrentTimestamp(clock));

  useFocusEffect(
    useCallback(() => {
      const timer = setInterval(
        () => setNow(getCurrentTimestamp(clock)),
        POLL_INTERVAL_MILLISECONDS,
      );
      return () => clearInterval(timer);
    }, [clock]),
  );

  return now;
}
