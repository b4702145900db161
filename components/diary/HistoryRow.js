import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../context/FormatterContext';
import { useTheme } from '../../context/ThemeContext';
import { formatDayName, formatShortDay } from '../../lib/diary/dayLabels';
import { getDayValues } from '../../lib/diary/diaryDays';
import { summarizeValues } from '../../lib/diary/summarizeValues';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { DateCircle } from './DateCircle';

/** One day that has an entry or a draft. modules are described and in display order. */
export const HistoryRow = memo(function HistoryRow({ day, modules, today, onOpenDate }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { isLargeText } = useTheme();
  const isDraft = day.status === 'draft';
  const { note } = day.entry ?? day.draft;
  const values = getDayValues(day, modules, formatter);
  const summaries = summarizeValues(modules, values, day.isEpisodeDay, { t, formatter });
  const dayName = formatDayName(day.date, today, { t, formatter });
  const spokenParts = [
    `${dayName}, ${formatter.formatDate(day.date, 'medium')}`,
    t(`diary.status.${day.status}`),
    day.isEpisodeDay && t('diary.episode'),
    ...summaries.map((summary) => summary.spokenText),
    note,
  ];

  return (
    <Card
      aria-label={spokenParts.filter(Boolean).join(', ')}
      onPress={() => onOpenDate(day.date)}
      style={styles.row}
    >
      {!isLargeText && <DateCircle date={day.date} color={isDraft ? 'amber' : 'green'} />}
      <View style={styles.texts}>
        <View style={styles.line}>
          <Text variant="bodyStrong">
            {isLargeText ? formatShortDay(day.date, today, { t, formatter }) : dayName}
          </Text>
          <View style={styles.line}>
            {isDraft && <Badge icon="pencil" color="amber" label={t('diary.status.draft')} />}
            {day.isEpisodeDay && <Badge icon="flash" color="red" label={t('diary.episode')} />}
          </View>
        </View>
        <View style={styles.line}>
          {summaries.map(({ module, text }) => (
            <View key={module.id} style={styles.summary}>
              <Icon name={module.icon} color={module.color} size={15} />
              <Text variant="caption" color="secondaryText" numberOfLines={2} style={styles.value}>
                {text}
              </Text>
            </View>
          ))}
        </View>
        {note ? (
          <Text variant="caption" color="secondaryText" numberOfLines={1} style={styles.note}>
            {note}
          </Text>
        ) : null}
      </View>
      <Icon name="chevron-right" color="secondaryText" size={20} style={styles.chevron} />
    </Card>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12 },
  texts: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8, rowGap: 2 },
  summary: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 3 },
  value: { flexShrink: 1 },
  note: { fontStyle: 'italic' },
  chevron: { marginLeft: -10 },
});
