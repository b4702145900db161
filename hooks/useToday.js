import { useEffect, useState } from 'react';

import { useServices } from '../context/ServicesContext';
import { getToday } from '../lib/timestamps';
import { useForeground } from './useForeground';

// Polling follows a change of time zone or clock as well as midnight.
const POLL_INTERVAL_MILLISECONDS = 15_000;

/** Returns today's date, and renders again when it changes. */
export function useToday() {
  const { clock } = useServices();
  const [today, setToday] = useState(() => getToday(clock));

  useForeground(() => setToday(getToday(clock)));
  useEffect(() => {
    const timer = setInterval(() => setToday(getToday(clock)), POLL_INTERVAL_MILLISECONDS);
    return () => clearInterval(timer);
  }, [clock]);

  return today;
}
