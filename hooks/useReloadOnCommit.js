import { useEffect, useRef } from 'react';

import { useServices } from '../context/ServicesContext';

/**
 * While isActive, calls reload whenever its identity changes and after each commit. On becoming
 * active again, calls it only if a commit happened in between.
 */
export function useReloadOnCommit(reload, isActive) {
  const { database } = useServices();
  const lastCallRef = useRef(null);

  useEffect(() => {
    if (!isActive) return undefined;

    function reloadIfStale() {
      const commitCount = database.getCommitCount();
      const lastCall = lastCallRef.current;
      if (lastCall?.reload === reload && lastCall.commitCount === commitCount) return;
      lastCallRef.current = { reload, commitCount };
      reload();
    }

    reloadIfStale();
    return database.subscribe(reloadIfStale);
  }, [database, reload, isActive]);
}
