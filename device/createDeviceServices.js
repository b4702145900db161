import Constants from 'expo-constants';
import { getRandomValues } from 'expo-crypto';
import { v4 as createUuid } from 'uuid';

import { createResearchApi } from '../api/createResearchApi';
import { appearance } from './appearance';
import { authenticator } from './authenticator';
import { cipher } from './cipher';
import { createConnectivity } from './connectivity';
import { DateTimePicker } from './DateTimePicker';
import { dialogs } from './dialogs';
import { documents } from './documents';
import { files } from './files';
import { getApiUrl } from './getApiUrl';
import { haptics } from './haptics';
import { lifecycle } from './lifecycle';
import { clock, locale } from './localization';
import { createNotifier } from './notifier';
import { photoPicker } from './photoPicker';
import { printer } from './printer';
import { screenPrivacy } from './screenPrivacy';
import { secureStorage } from './secureStorage';
import { shareSheet } from './shareSheet';
import { createSplashScreen } from './splashScreen';
import { deleteDatabase, openConnection } from './sqlite';
import { systemSettings } from './systemSettings';
import { VideoPlayer } from './VideoPlayer';

/** @returns {Omit<import('../context/serviceTypes').Services, 'database'>} */
export function createDeviceServices() {
  const { version, hostUri } = Constants.expoConfig;
  const baseUrl = getApiUrl({ configuredUrl: process.env.EXPO_PUBLIC_API_URL, hostUri });
  return {
    appearance,
    appInfo: { version },
    authenticator,
    cipher,
    clock,
    connectivity: createConnectivity(),
    // Hermes has no global crypto, which uuid would use by default.
    createId: () => createUuid({ random: getRandomValues(new Uint8Array(16)) }),
    DateTimePicker,
    deleteDatabase,
    dialogs,
    documents,
    files,
    haptics,
    lifecycle,
    locale,
    notifier: createNotifier(clock),
    openConnection,
    photoPicker,
    printer,
    researchApi: createResearchApi({ baseUrl }),
    screenPrivacy,
    secureStorage,
    shareSheet,
    splashScreen: createSplashScreen(),
    systemSettings,
    VideoPlayer,
  };
}
