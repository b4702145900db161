import { createFakeAppearance } from './appearance';
import { createFakeAuthenticator } from './authenticator';
import { createWebCryptoCipher } from './cipher';
import { createFakeConnectivity } from './connectivity';
import { FakeDateTimePicker } from './DateTimePicker';
import { createFakeDialogs } from './dialogs';
import { createFakeDocuments } from './documents';
import { createFakeHaptics } from './haptics';
import { createFakeLifecycle } from './lifecycle';
import { createFakeLocale } from './locale';
import { createFakeNotifier } from './notifier';
import { createFakePhotoPicker } from './photoPicker';
import { createFakePrinter } from './printer';
import { createFakeScreenPrivacy } from './screenPrivacy';
import { createFakeSecureStorage } from './secureStorage';
import { createFakeShareSheet } from './shareSheet';
import { createFakeSplashScreen } from './splashScreen';
import { createFakeSystemSettings } from './systemSettings';
import { FakeVideoPlayer } from './VideoPlayer';

/**
 * The fakes that the tests and the preview share. Each one lists its service's members first,
 * then the members that control or inspect it.
 */
export function createFakeServices({ clock, files }) {
  return {
    clock,
    files,
    createId: () => crypto.randomUUID(),
    appInfo: { version: '1.0.0' },
    appearance: createFakeAppearance(),
    authenticator: createFakeAuthenticator(),
    cipher: createWebCryptoCipher(),
    connectivity: createFakeConnectivity(),
    DateTimePicker: FakeDateTimePicker,
    dialogs: createFakeDialogs(),
    documents: createFakeDocuments(files),
    haptics: createFakeHaptics(),
    lifecycle: createFakeLifecycle(),
    locale: createFakeLocale(),
    notifier: createFakeNotifier(clock),
    photoPicker: createFakePhotoPicker(files),
    printer: createFakePrinter(files),
    screenPrivacy: createFakeScreenPrivacy(),
    secureStorage: createFakeSecureStorage(),
    shareSheet: createFakeShareSheet(files),
    splashScreen: createFakeSplashScreen(),
    systemSettings: createFakeSystemSettings(),
    VideoPlayer: FakeVideoPlayer,
  };
}
