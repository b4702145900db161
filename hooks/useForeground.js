import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../context/ServicesContext';

/** Calls listener each time the app returns to the foreground. */
export function useForeground(listener) {
  const { lifecycle } = useServices();
  const handleStateChange = useEffectEvent((state) => {
    if (state === 'active') listener();
  });
  useEffect(() => lifecycle.subscribe((state) => handleStateChange(state)), [lifecycle]);
}
