import { create } from 'zustand';

/**
 * The unsaved setup of each scope, shared by the module list and the module editor.
 * A scope's value is {savedSetup, draftSetup} while its list is mounted, and otherwise null.
 */
export const useModuleSetupStore = create(() => ({ daily: null, episode: null }));

export function updateDraftSetup(scope, getNextSetup) {
  useModuleSetupStore.setState((state) => ({
    [scope]: { ...state[scope], draftSetup: getNextSetup(state[scope].draftSetup) },
  }));
}
