export function createFakeSplashScreen() {
  const splashScreen = {
    hide() {
      splashScreen.isVisible = false;
    },

    isVisible: true,
  };
  return splashScreen;
}
