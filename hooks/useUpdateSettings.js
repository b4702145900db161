import { useServices } from '../context/ServicesContext';
import { updateSettings } from '../db/settings';
import { useAction } from './useAction';

/** Returns a handler that stores changes to the settings, and shows a dialog on failure. */
export function useUpdateSettings() {
  const { database } = useServices();
  const [storeChanges] = useAction((changes) =>
    database.write((connection) => updateSettings(connection, changes)),
  );
  return storeChanges;
}
