import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PAGE_PADDING, RADII } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { WeekStrip } from './WeekStrip';

/** @param {{week: import('../../lib/diary/diaryDays').DiaryDay[]}} props week ends today. */
export function TodayCard({ week, streak, onOpenDate }) {
  const { t } = useTranslation();
  const { colors, isLargeText } = useTheme();
  const { date, status } = week.at(-1);
  return (
    <View style={[styles.card, { backgroundColor: colors.todayCard }]}>
      <View style={styles.topRow}>
        <Text variant="overline" color="onPrimary">
          {`${t('common.today')} · ${t(`diary.status.${status}`)}`}
        </Text>
        {streak > 0 && (
          <View style={styles.streak}>
            {!isLargeText && <Icon name="fire" color="onPrimary" size={16} />}
            <Text variant="label" color="onPrimary" style={styles.streakText}>
              {t('diary.home.streak', { count: streak })}
            </Text>
          </View>
        )}
      </View>
      <View>
        <Text role="heading" aria-level={2} variant="heading" color="onPrimary">
          {t(`diary.home.headline.${status}`)}
        </Text>
        {status !== 'open' && (
          <Text variant="caption" color="onPrimary">
            {t(`diary.home.explanation.${status}`)}
          </Text>
        )}
      </View>
      <WeekStrip week={week} onOpenDate={onOpenDate} />
      <Button variant="inverse" label={t('diary.home.newEntry')} onPress={() => onOpenDate(date)} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, padding: PAGE_PADDING, borderRadius: RADII.todayCard },
  topRow: {
    minHeight: 27,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
  },
  streak: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingLeft: 9,
    paddingRight: 11,
    paddingVertical: 4,
    borderRadius: RADII.pill,
    backgroundColor: 'rgba(0, 0, 0, 0.22)',
  },
  streakText: { flexShrink: 1 },
});
