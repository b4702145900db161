export function createFakeSystemSettings() {
  const openedPages = [];
  return {
    hasExactAlarmSetting: false,
    openAppSettings: async () => void openedPages.push('app'),
    openExactAlarmSettings: async () => void openedPages.push('exactAlarms'),

    openedPages,
  };
}
