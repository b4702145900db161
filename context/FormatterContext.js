import { createContext, useContext } from 'react';

export const FormatterContext = createContext(null);

/** @returns {import('../lib/createFormatter').Formatter} */
export function useFormatter() {
  return useContext(FormatterContext);
}
