import { createContext, useContext } from 'react';

export const SettingsContext = createContext(null);

/** @returns {typeof import('../constants/defaultSettings').DEFAULT_SETTINGS} */
export function useSettings() {
  return useContext(SettingsContext);
}
