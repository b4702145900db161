import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CARD_GAP, PAGE_PADDING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';

// The height of a Footer with one button, plus one line for the focused field's error.
const KEYBOARD_CLEARANCE = 112;

/** A screen's scrolling body, which keeps the focused field above the keyboard and the Footer. */
export function ScrollContent({ contentContainerStyle, ...scrollViewProps }) {
  const { fontScale } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE * fontScale}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      style={styles.scrollView}
      contentContainerStyle={[
        styles.content,
        { paddingBottom: insets.bottom + PAGE_PADDING },
        contentContainerStyle,
      ]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: { flexGrow: 1, gap: CARD_GAP, paddingHorizontal: PAGE_PADDING, paddingTop: 4 },
});
