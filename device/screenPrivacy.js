import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

const FULL_BLUR_INTENSITY = 1;

export const screenPrivacy = {
  async setEnabled(isEnabled) {
    if (Platform.OS === 'ios') {
      return isEnabled
        ? enableAppSwitcherProtectionAsync(FULL_BLUR_INTENSITY)
        : disableAppSwitcherProtectionAsync();
    }
    // FLAG_SECURE blanks the app switcher, and also blocks screenshots. A recreated activity lacks
    // the flag, and preventScreenCaptureAsync sets it again only after allowScreenCaptureAsync.
    await allowScreenCaptureAsync();
    return isEnabled ? preventScreenCaptureAsync() : undefined;
  },
};
