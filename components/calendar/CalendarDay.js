import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADII } from '../../constants/theme';
import { useFormatter } from '../../context/FormatterContext';
import { useTheme } from '../../context/ThemeContext';
import { getDayOfMonth } from '../../lib/diary/dayLabels';
import { formatValue } from '../../lib/values/formatValue';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { CalendarTile, getContentColor, STATE_MARKS, TILE_MAX_FONT_SCALE } from './CalendarTile';

function getStateWithoutValue(day) {
  if (day.draft) return 'draft';
  return day.entry ? 'unanswered' : 'missing';
}

function DayNumber({ date, color }) {
  return (
    <Text
      variant="badge"
      color={color}
      maxFontSizeMultiplier={TILE_MAX_FONT_SCALE}
      style={styles.number}
    >
      {getDayOfMonth(date)}
    </Text>
  );
}

/** One cell of the month. It shows the saved value of module, and opens the day up to today. */
export function CalendarDay({ day, module, scale, today, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatter = useFormatter();

  if (day.date > today && day.status === 'open') {
    return (
      <View aria-hidden style={[styles.cell, styles.header, styles.futureCell]}>
        <DayNumber date={day.date} color="secondaryText" />
      </View>
    );
  }

  const value = day.entry?.values[module.id];
  const state = getStateWithoutValue(day);
  const mark = value === undefined ? STATE_MARKS[state] : scale.getMark(value);
  const spokenValue =
    value === undefined
      ? t(`diary.calendar.states.${state}`)
      : `${module.label} ${formatValue(module, value, { t, formatter })}`;
  const spokenEpisode = day.isEpisodeDay ? `, ${t('diary.calendar.episodeDay')}` : '';
  const contentColor = getContentColor(mark);

  return (
    <Touchable
      aria-label={`${formatter.formatDate(day.date, 'full')}: ${spokenValue}${spokenEpisode}`}
      onPress={onPress}
      style={[styles.cell, day.date === today && { borderColor: colors.text }]}
    >
      <CalendarTile mark={mark} style={styles.tile}>
        <View style={styles.header}>
          <DayNumber date={day.date} color={contentColor} />
          {day.isEpisodeDay && (
            <Icon name="flash" color={contentColor} size={12} style={styles.episodeIcon} />
          )}
        </View>
      </CalendarTile>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    flexGrow: 1,
    minHeight: 58,
    padding: 1,
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: RADII.input + 2,
  },
  futureCell: { alignItems: 'flex-start', paddingTop: 4, paddingLeft: 6 },
  tile: { flexGrow: 1, paddingBottom: 6 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: 3,
    paddingLeft: 5,
    paddingRight: 3,
  },
  episodeIcon: { marginLeft: -4, marginRight: -2 },
  number: { fontWeight: '500' },
});
