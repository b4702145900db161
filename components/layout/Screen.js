import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../context/ThemeContext';

/** The root of a screen. The tab bar, Footer or ScrollContent applies the bottom inset. */
export function Screen({ children }) {
  const { colors } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  const insetStyle = { paddingTop: top, paddingLeft: left, paddingRight: right };
  return (
    <View style={[styles.screen, insetStyle, { backgroundColor: colors.background }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
