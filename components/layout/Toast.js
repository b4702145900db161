import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FLOATING_SHADOW, MIN_TOUCH_SIZE, PAGE_PADDING, RADII } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useAnnouncement } from '../ui/useAnnouncement';

// Clears the tab bar with its floating button, and a Footer.
const BOTTOM_OFFSET = 140;
const TOP_OFFSET = 8;
// Below this safe-area height, a toast at BOTTOM_OFFSET overlaps the episode card on Home.
const SHORT_SCREEN_HEIGHT = 760;

export function Toast({ message, actionLabel, onAction, onDismiss }) {
  const { t } = useTranslation();
  const { colors, isLargeText } = useTheme();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  useAnnouncement(message);
  const isShortScreen = height - insets.top - insets.bottom < SHORT_SCREEN_HEIGHT;
  // At the bottom, Undo would cover Ended or Taken now. A toast without an action passes taps on.
  const isAtTop = (isLargeText || isShortScreen) && Boolean(actionLabel);
  return (
    <View
      role="status"
      style={[
        styles.toast,
        !actionLabel && styles.untouchable,
        isAtTop ? { top: insets.top + TOP_OFFSET } : { bottom: insets.bottom + BOTTOM_OFFSET },
        { backgroundColor: colors.text },
      ]}
    >
      <Text
        variant="label"
        color="background"
        style={[styles.message, isLargeText ? styles.stackedMessage : styles.inlineMessage]}
      >
        {message}
      </Text>
      {actionLabel && (
        <Touchable onPress={onAction} style={styles.action}>
          <Text variant="bodyStrong" color="background" style={styles.actionLabel}>
            {actionLabel}
          </Text>
        </Touchable>
      )}
      {isAtTop && (
        <IconButton icon="close" color="background" label={t('common.close')} onPress={onDismiss} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: PAGE_PADDING,
    right: PAGE_PADDING,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderRadius: RADII.card,
    boxShadow: FLOATING_SHADOW,
  },
  untouchable: { pointerEvents: 'none' },
  message: { flexShrink: 1, padding: PAGE_PADDING },
  stackedMessage: { flexBasis: '100%' },
  inlineMessage: { flex: 1 },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: PAGE_PADDING,
    paddingVertical: 10,
  },
  actionLabel: { textDecorationLine: 'underline' },
});
