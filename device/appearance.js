import { Appearance } from 'react-native';

export const appearance = {
  setColorScheme: (scheme) =>
    Appearance.setColorScheme(scheme === 'system' ? 'unspecified' : scheme),
};
