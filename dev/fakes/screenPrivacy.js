export function createFakeScreenPrivacy() {
  const screenPrivacy = {
    async setEnabled(isEnabled) {
      screenPrivacy.isEnabled = isEnabled;
    },

    isEnabled: false,
  };
  return screenPrivacy;
}
