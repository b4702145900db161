import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BAR_MAX_FONT_SCALE, MIN_TOUCH_SIZE, RADII } from '../../constants/theme';
import { useFormatter } from '../../context/FormatterContext';
import { useTheme } from '../../context/ThemeContext';
import { getDayOfMonth } from '../../lib/diary/dayLabels';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const STATUS_ICONS = { done: 'check', draft: 'pencil-outline' };

function WeekDay({ day, isToday, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate } = useFormatter();
  const icon = STATUS_ICONS[day.status];
  return (
    <Touchable
      aria-label={`${formatDate(day.date, 'weekdayLong')}: ${t(`diary.status.${day.status}`)}`}
      onPress={onPress}
      style={styles.day}
    >
      <Text variant="badge" color="onPrimary" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
        {formatDate(day.date, 'weekdayNarrow')}
      </Text>
      <View
        style={[
          styles.circle,
          icon ? styles.recorded : styles.open,
          isToday && { borderWidth: 2, borderColor: colors.onPrimary },
        ]}
      >
        {icon ? (
          <Icon name={icon} color="onPrimary" size={18} />
        ) : (
          <Text variant="label" color="onPrimary" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
            {getDayOfMonth(day.date)}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

export function WeekStrip({ week, onOpenDate }) {
  return (
    <View style={styles.strip}>
      {week.map((day) => (
        <WeekDay
          key={day.date}
          day={day}
          isToday={day === week.at(-1)}
          onPress={() => onOpenDate(day.date)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', marginHorizontal: -7, marginVertical: 4 },
  day: { flex: 1, minHeight: MIN_TOUCH_SIZE, alignItems: 'center', gap: 4 },
  circle: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  recorded: { backgroundColor: 'rgba(255, 255, 255, 0.22)' },
  open: { borderWidth: 1, borderStyle: 'dashed', borderColor: 'rgba(255, 255, 255, 0.7)' },
});
