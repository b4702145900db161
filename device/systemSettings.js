import { Linking, Platform } from 'react-native';

const ANDROID_12_API_LEVEL = 31;

export const systemSettings = {
  openAppSettings: () => Linking.openSettings(),
  hasExactAlarmSetting: Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL,
  openExactAlarmSettings: () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM'),
};
