import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

/** Returns the services that the entry point passed to App, plus the open `database`. */
export function useServices() {
  return useContext(ServicesContext);
}
