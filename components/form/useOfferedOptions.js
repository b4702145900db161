import { useState } from 'react';

/** Lists the active options, and the archived ones that were selected when the field mounted. */
export function useOfferedOptions(module, selectedCodes) {
  const [initialCodes] = useState(selectedCodes);
  return module.options.filter(
    ({ code, isArchived }) => !isArchived || initialCodes.includes(code),
  );
}
