import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

const FULL_BLUR_INTENSITY = 1;

export const screenPrivacy = {
  setEnabled(isEnabled) {
    if (Platform.OS === 'ios') {
      return isEnabled
        ? enableAppSwitcherProtectionAsync(FULL_BLUR_INTENSITY)
        : disableAppSwitcherProtectionAsync();
    }
    // FLAG_SECURE blanks the app switcher, and also blocks screenshots.
    return isEnabled ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
  },
};
