import { StyleSheet, View } from 'react-native';

import { RADII } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

// Seven columns share the width, so the text of a tile cannot grow without limit.
export const TILE_MAX_FONT_SCALE = 1.3;

// The hexadecimal alpha of each shade level. Only the opaque one needs inverse text for contrast.
const LEVEL_ALPHAS = ['1A', '42', '73', 'FF'];
const OPAQUE_LEVEL = 3;

/** The marks of days without a value. They have no shade level, so they differ by outline. */
export const STATE_MARKS = {
  missing: { isDashed: true },
  draft: { color: 'amber', icon: 'pencil-outline' },
  unanswered: { color: 'inputBorder', text: '–' },
};

function getSurfaceStyle({ color, level, isDashed }, colors) {
  if (isDashed) return { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.inputBorder };
  if (level === undefined) return { borderWidth: 1, borderColor: colors[color] };
  return { backgroundColor: colors[color] + LEVEL_ALPHAS[level] };
}

export function getContentColor(mark) {
  if (mark.isDashed) return 'secondaryText';
  return mark.level === OPAQUE_LEVEL ? 'background' : 'text';
}

/** Draws a mark, in the grid and in the legend. children sit above its text. */
export function CalendarTile({ mark, style, children }) {
  const { colors } = useTheme();
  const contentColor = getContentColor(mark);
  return (
    <View style={[styles.tile, getSurfaceStyle(mark, colors), style]}>
      {children}
      <View style={styles.value}>
        {mark.icon && <Icon name={mark.icon} color={contentColor} size={16} />}
        {mark.text && (
          <Text
            variant={mark.text.length > 4 ? 'badge' : 'label'}
            color={contentColor}
            maxFontSizeMultiplier={TILE_MAX_FONT_SCALE}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {mark.text}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: RADII.input },
  value: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
