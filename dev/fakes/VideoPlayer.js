import { View } from 'react-native';

/** Exposes uri as a prop. Fire 'error' on it to simulate a file that cannot be decoded. */
export function FakeVideoPlayer({ uri, label, onError }) {
  return <View testID="video-player" aria-label={label} uri={uri} onError={onError} />;
}
