import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { createResearchApi } from '../api/createResearchApi';
import { VideoPlayer } from '../device/VideoPlayer';
import { BrowserDateTimePicker } from './browser/BrowserDateTimePicker';
import { createBrowserDocuments, createBrowserShareSheet } from './browser/documents';
import { browserClock, browserConnectivity, browserLocale } from './browser/environment';
import { createBrowserFiles } from './browser/files';
import { createBrowserPhotoPicker } from './browser/photoPicker';
import { browserSecureStorage } from './browser/secureStorage';
import { createDialogAuthenticator, showDueNotifications } from './browser/systemPrompts';
import { createFakeServices } from './fakes/createFakeServices';
import { createDatabaseFaults } from './fakes/databaseFaults';

/** @param {{apiUrl?: string}} options */
export async function createPreviewServices({ apiUrl }) {
  const files = await createBrowserFiles();
  const fakes = createFakeServices({ clock: browserClock, files });
  const databaseFaults = createDatabaseFaults();
  const defaultApiUrl = `http://${window.location.hostname}:3000`;

  document.addEventListener('visibilitychange', () =>
    fakes.lifecycle.setState(document.hidden ? 'background' : 'active'),
  );
  setInterval(() => showDueNotifications(fakes), 60_000);

  return {
    ...fakes,
    databaseFaults,
    openConnection: async (name) => databaseFaults.wrapConnection(await openDatabaseAsync(name)),
    deleteDatabase: deleteDatabaseAsync,
    researchApi: createResearchApi({
      baseUrl: apiUrl ?? process.env.EXPO_PUBLIC_API_URL ?? defaultApiUrl,
    }),
    authenticator: createDialogAuthenticator(fakes),
    connectivity: browserConnectivity,
    DateTimePicker: BrowserDateTimePicker,
    documents: createBrowserDocuments(fakes),
    locale: browserLocale,
    photoPicker: createBrowserPhotoPicker(fakes),
    secureStorage: browserSecureStorage,
    shareSheet: createBrowserShareSheet(fakes),
    VideoPlayer,
  };
}
