import { StyleSheet } from 'react-native';

import { BAR_MAX_FONT_SCALE, FLOATING_SHADOW, PAGE_PADDING, RADII } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The main action of a tab. isExtended shows the label beside the icon. */
export function FloatingButton({ icon, label, isExtended = false, onPress }) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, isExtended && styles.extended, { backgroundColor: colors.primary }]}
    >
      <Icon name={icon} color="onPrimary" size={isExtended ? 22 : 28} />
      {isExtended && (
        <Text variant="bodyStrong" color="onPrimary" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: PAGE_PADDING,
    bottom: PAGE_PADDING,
    minWidth: 56,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    borderRadius: RADII.actionButton,
    boxShadow: FLOATING_SHADOW,
  },
  extended: { paddingHorizontal: 18 },
});
