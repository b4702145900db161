import { useState } from 'react';

/** Lists the active options, and the archived ones that were among keptCodes when the field mounted. */
export function useOfferedOptions(module, keptCodes) {
  const [initialCodes] = useState(keptCodes);
  return module.options.filter(
    ({ code, isArchived }) => !isArchived || initialCodes.includes(code),
  );
}
