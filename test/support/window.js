import { Dimensions } from 'react-native';

/** Sets the size of the window and its text scale. Call it before rendering. */
export function setWindow({ width = 390, height = 844, fontScale = 1 }) {
  const dimensions = { ...Dimensions.get('window'), width, height, fontScale };
  Dimensions.set({ window: dimensions, screen: dimensions });
}
