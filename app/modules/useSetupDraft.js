import { useEffect } from 'react';

import { loadSetup } from '../../actions/setup/loadSetup';
import { useServices } from '../../context/ServicesContext';
import { useQuery } from '../../hooks/useQuery';
import { rebaseSetup } from '../../lib/modules/setup';
import { useModuleSetupStore } from '../../store/moduleSetupStore';

/**
 * Keeps the store's draft of scope based on the stored setup while the caller is mounted.
 * @returns {import('../../hooks/useQuery').Query} Its data is {savedSetup, draftSetup}.
 */
export function useSetupDraft(scope) {
  const { regionCode } = useServices().locale.getLocale();
  const query = useQuery(loadSetup, { scope, regionCode });
  const setups = useModuleSetupStore((state) => state[scope]);
  const savedSetup = query.data;

  useEffect(() => {
    if (!savedSetup) return;
    useModuleSetupStore.setState(({ [scope]: previous }) => {
      const draftSetup = previous
        ? rebaseSetup(previous.draftSetup, previous.savedSetup, savedSetup)
        : savedSetup;
      return { [scope]: { savedSetup, draftSetup } };
    });
  }, [scope, savedSetup]);

  useEffect(() => () => useModuleSetupStore.setState({ [scope]: null }), [scope]);

  return { ...query, data: setups, isLoading: setups === null };
}
