import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '../../constants/theme';
import { useFormatter } from '../../context/FormatterContext';
import { addMonths } from '../../lib/dates';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { MonthSheet } from './MonthSheet';
import { Stepper } from './Stepper';

/** Steps by one month, or opens a sheet with every year's months. */
export function MonthNavigator({ monthStart, lastMonthStart, onChange }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const monthName = formatDate(monthStart, 'monthYear');
  return (
    <Stepper
      previousLabel={t('diary.calendar.previousMonth')}
      nextLabel={t('diary.calendar.nextMonth')}
      hasNext={monthStart < lastMonthStart}
      onStep={(monthCount) => onChange(addMonths(monthStart, monthCount))}
    >
      <Touchable
        aria-label={`${t('diary.calendar.chooseMonth')}: ${monthName}`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.month}
      >
        <Text variant="subheading" style={styles.monthName}>
          {monthName}
        </Text>
        <Icon name="menu-down" />
      </Touchable>
      {isSheetOpen && (
        <MonthSheet
          monthStart={monthStart}
          lastMonthStart={lastMonthStart}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Stepper>
  );
}

const styles = StyleSheet.create({
  month: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 2 },
  monthName: { flexShrink: 1, textAlign: 'center' },
});
