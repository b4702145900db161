import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

// Four labels share 320 pt. iOS shows a larger label on a long press.
const LABEL_MAX_FONT_SCALE = 1.15;

// VoiceOver ignores the roles tab and tablist, and Android throws on tabbar.
const BAR_ROLE_PROPS = Platform.select({
  ios: { accessibilityRole: 'tabbar' },
  default: { role: 'tablist' },
});

const TAB_ICONS = {
  Diary: { selected: 'book-open-variant', unselected: 'book-open-variant-outline' },
  Findings: { selected: 'clipboard-pulse', unselected: 'clipboard-pulse-outline' },
  Evaluation: { selected: 'chart-areaspline', unselected: 'chart-line' },
  Settings: { selected: 'cog', unselected: 'cog-outline' },
};

/** @param {import('@react-navigation/bottom-tabs').BottomTabBarProps} props */
export function TabBar({ state, navigation, insets }) {
  const { t } = useTranslation();
  const { colors, isNarrow } = useTheme();

  function selectTab(route) {
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View
      {...BAR_ROLE_PROPS}
      style={[
        styles.bar,
        {
          paddingBottom: insets.bottom,
          backgroundColor: colors.background,
          borderColor: colors.border,
        },
      ]}
    >
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'red' : 'secondaryText';
        const label = t(`common.tabs.${route.name}`);
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            onPress={() => selectTab(route)}
            style={[styles.tab, !isNarrow && styles.equalWidth]}
          >
            <Icon
              name={TAB_ICONS[route.name][isSelected ? 'selected' : 'unselected']}
              color={color}
              size={24}
            />
            <Text
              variant="badge"
              numberOfLines={1}
              color={color}
              maxFontSizeMultiplier={LABEL_MAX_FONT_SCALE}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '21%',
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  equalWidth: { flexBasis: 0 },
});
