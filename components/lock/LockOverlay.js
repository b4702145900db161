import { BackHandler, Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { useTheme } from '../../context/ThemeContext';

/** An opaque layer above the app and its open sheets. */
export function LockOverlay({ children }) {
  const { colors } = useTheme();
  const layer = (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}>
      {children}
    </View>
  );
  // iOS refuses to present a Modal while a sibling Modal, such as a Sheet, is presented.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{layer}</FullWindowOverlay>;
  return (
    <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={BackHandler.exitApp}>
      {layer}
    </Modal>
  );
}
