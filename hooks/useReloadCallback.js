import { useCallback, useRef } from 'react';

import { useServices } from '../context/ServicesContext';

/**
 * Returns an effect's callback that calls reload at its start and after each commit. A restart of
 * the effect calls it only if reload has changed or a commit happened in between.
 */
export function useReloadCallback(reload) {
  const { database } = useServices();
  const lastCallRef = useRef(null);

  return useCallback(() => {
    function reloadIfStale() {
      const commitCount = database.getCommitCount();
      const lastCall = lastCallRef.current;
      if (lastCall?.reload === reload && lastCall.commitCount === commitCount) return;
      lastCallRef.current = { reload, commitCount };
      reload();
    }

    reloadIfStale();
    return database.subscribe(reloadIfStale);
  }, [database, reload]);
}
