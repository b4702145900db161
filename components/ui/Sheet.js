import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CARD_GAP, PAGE_PADDING, RADII } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** A bottom sheet that is open while it is mounted. It holds choices, not text inputs. */
export function Sheet({ title, onClose, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      aria-label={title}
      onRequestClose={onClose}
    >
      <View style={[styles.overlay, { backgroundColor: colors.scrim }]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.scrimTarget} />
        <View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { backgroundColor: colors.background, borderColor: colors.border }]}
        >
          <View style={styles.header}>
            <Text role="heading" aria-level={2} variant="subheading" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          <ScrollView
            contentContainerStyle={[
              styles.content,
              { paddingBottom: insets.bottom + PAGE_PADDING },
            ]}
          >
            {children}
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1 },
  scrimTarget: { flex: 1 },
  sheet: {
    maxHeight: '85%',
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.todayCard,
    borderTopRightRadius: RADII.todayCard,
  },
  header: { flexDirection: 'row', alignItems: 'center', padding: 6, paddingLeft: PAGE_PADDING },
  title: { flex: 1 },
  content: { gap: CARD_GAP, paddingHorizontal: PAGE_PADDING },
});
