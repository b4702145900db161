import { hide, preventAutoHideAsync } from 'expo-splash-screen';

/** Keeps the splash screen visible until hide is called. */
export function createSplashScreen() {
  preventAutoHideAsync();
  return { hide };
}
