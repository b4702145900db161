import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { Icon } from '../ui/Icon';

/** The icon shows if source is null or fails to load. */
export function Thumbnail({ source, blurRadius, style }) {
  const { colors, getTint } = useTheme();
  return (
    <View
      aria-hidden
      style={[styles.frame, { backgroundColor: getTint('red'), borderColor: colors.border }, style]}
    >
      <Icon name="play-circle-outline" color="red" size={32} />
      <Image
        testID="thumbnail"
        source={source}
        alt=""
        blurRadius={blurRadius}
        contentPosition="top"
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
