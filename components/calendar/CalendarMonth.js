import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../context/FormatterContext';
import { useServices } from '../../context/ServicesContext';
import { createCalendarScale } from '../../lib/diary/createCalendarScale';
import { listMonthWeeks } from '../../lib/diary/listMonthWeeks';
import { Text } from '../ui/Text';
import { CalendarDay } from './CalendarDay';
import { CalendarLegend } from './CalendarLegend';
import { TILE_MAX_FONT_SCALE } from './CalendarTile';

/** The grid of one month, colored by a described module, and its legend. */
export function CalendarMonth({ monthStart, days, module, today, onOpenDate }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { locale } = useServices();
  const weeks = listMonthWeeks(monthStart, locale.getLocale().firstWeekday);
  const daysByDate = new Map(days.map((day) => [day.date, day]));
  const values = days
    .map((day) => day.entry?.values[module.id])
    .filter((value) => value !== undefined);
  const scale = createCalendarScale(module, values, { t, formatter });
  const elapsedDays = days.filter((day) => day.date <= today);

  return (
    <>
      <View style={styles.grid}>
        <View aria-hidden style={styles.week}>
          {weeks[0].map((date) => (
            <Text
              key={date}
              variant="badge"
              color="secondaryText"
              maxFontSizeMultiplier={TILE_MAX_FONT_SCALE}
              style={styles.weekday}
            >
              {formatter.formatDate(date, 'weekdayShort')}
            </Text>
          ))}
        </View>
        {weeks.map((dates) => (
          <View key={dates[0]} style={styles.week}>
            {dates.map((date) => (
              <View key={date} style={styles.column}>
                {daysByDate.has(date) && (
                  <CalendarDay
                    day={daysByDate.get(date)}
                    module={module}
                    scale={scale}
                    today={today}
                    onPress={() => onOpenDate(date)}
                  />
                )}
              </View>
            ))}
          </View>
        ))}
      </View>
      <CalendarLegend
        title={t('diary.calendar.recordedDays', {
          recordedCount: elapsedDays.filter((day) => day.entry).length,
          count: elapsedDays.length,
        })}
        module={module}
        scale={scale}
      />
    </>
  );
}

const styles = StyleSheet.create({
  grid: { marginHorizontal: -2 },
  week: { flexDirection: 'row' },
  weekday: { flex: 1, paddingBottom: 4, textAlign: 'center' },
  column: { flex: 1 },
});
