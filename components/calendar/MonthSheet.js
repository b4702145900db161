import { range } from 'd3-array';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../context/FormatterContext';
import { addMonths } from '../../lib/dates';
import { Chip } from '../ui/Chip';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { Stepper } from './Stepper';

const MONTHS_PER_YEAR = 12;

export function MonthSheet({ monthStart, lastMonthStart, onChange, onClose }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const [yearStart, setYearStart] = useState(`${monthStart.slice(0, 4)}-01-01`);
  const monthStarts = range(MONTHS_PER_YEAR).map((monthIndex) => addMonths(yearStart, monthIndex));

  function selectMonth(date) {
    onClose();
    onChange(date);
  }

  return (
    <Sheet title={t('diary.calendar.chooseMonth')} onClose={onClose}>
      <Stepper
        previousLabel={t('diary.calendar.previousYear')}
        nextLabel={t('diary.calendar.nextYear')}
        hasNext={monthStarts.at(-1) < lastMonthStart}
        onStep={(yearCount) => setYearStart(addMonths(yearStart, yearCount * MONTHS_PER_YEAR))}
      >
        <Text variant="heading" aria-live="polite">
          {yearStart.slice(0, 4)}
        </Text>
      </Stepper>
      <View role="radiogroup" aria-label={t('diary.calendar.chooseMonth')} style={styles.months}>
        {monthStarts.map((date) => (
          <View key={date} style={styles.month}>
            <Chip
              label={formatDate(date, 'monthShort')}
              aria-label={formatDate(date, 'monthYear')}
              isSelected={date === monthStart}
              disabled={date > lastMonthStart}
              onPress={() => selectMonth(date)}
            />
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  months: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -4 },
  month: { width: '33.3%', paddingHorizontal: 4 },
});
