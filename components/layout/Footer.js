import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PAGE_PADDING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';

const VERTICAL_PADDING = 12;

/** Holds a screen's main action at the bottom, and moves up with the keyboard. */
export function Footer({ children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView
      offset={{ closed: 0, opened: insets.bottom }}
      style={[
        styles.footer,
        {
          paddingBottom: insets.bottom + VERTICAL_PADDING,
          backgroundColor: colors.background,
          borderColor: colors.border,
        },
      ]}
    >
      {children}
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: 8,
    paddingHorizontal: PAGE_PADDING,
    paddingTop: VERTICAL_PADDING,
    borderTopWidth: 1,
  },
});
