import { createContext, useContext } from 'react';

export const ProfileContext = createContext(null);

/** @returns {import('../db/profile').Profile} */
export function useProfile() {
  return useContext(ProfileContext);
}
