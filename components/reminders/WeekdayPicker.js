import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADII } from '../../constants/theme';
import { useFormatter } from '../../context/FormatterContext';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { formatWeekday, listWeekdays } from '../../lib/reminders/weekdays';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const SELECTED_COLORS = { fill: 'primary', border: 'primary', text: 'onPrimary' };
const MUTED_COLORS = { fill: 'border', border: 'inputBorder', text: 'text' };
const UNSELECTED_COLORS = { fill: 'input', border: 'border', text: 'secondaryText' };

/** Seven checkboxes that share the width, or wrap when the text is large. */
export function WeekdayPicker({ label, weekdays, isMuted, onToggle }) {
  const formatter = useFormatter();
  const { colors, isLargeText } = useTheme();
  const { firstWeekday } = useServices().locale.getLocale();
  const selectedColors = isMuted ? MUTED_COLORS : SELECTED_COLORS;
  return (
    <View role="group" aria-label={label} style={styles.row}>
      {listWeekdays(firstWeekday).map((weekday) => {
        const isSelected = weekdays.includes(weekday);
        const { fill, border, text } = isSelected ? selectedColors : UNSELECTED_COLORS;
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-label={formatWeekday(weekday, 'weekday', formatter)}
            aria-checked={isSelected}
            onPress={() => onToggle(weekday)}
            style={[
              styles.day,
              isLargeText ? styles.wrappedDay : styles.sharedDay,
              { backgroundColor: colors[fill], borderColor: colors[border] },
            ]}
          >
            <Text variant="label" color={text}>
              {formatWeekday(weekday, 'weekdayShort', formatter).slice(0, 2)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
  day: {
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADII.input,
  },
  sharedDay: { flex: 1 },
  wrappedDay: { minWidth: '23.5%' },
});
