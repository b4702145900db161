import { updateSettings } from '../../db/settings';
import { loadSetup } from './loadSetup';
import { writeSetup } from './writeSetup';

export function saveSetup(services, setup) {
  return services.database.write((connection) => writeSetup(connection, services, setup));
}

/** Stores the first daily setup with the condition's episode questions, and opens the diary. */
export function completeOnboarding(services, dailySetup) {
  const { regionCode } = services.locale.getLocale();
  return services.database.write(async (connection) => {
    await writeSetup(connection, services, dailySetup);
    const episodeSetup = await loadSetup(connection, { scope: 'episode', regionCode });
    await writeSetup(connection, services, episodeSetup);
    await updateSettings(connection, { isOnboarded: true });
  });
}
