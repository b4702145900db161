import { useFormatter } from '../../context/FormatterContext';
import { getMonthStart, isSameYear } from '../../lib/dates';
import { SectionTitle } from './SectionTitle';

/** The heading above the first list item of a month. previousDate is that of the item before. */
export function MonthTitle({ date, previousDate, today }) {
  const { formatDate } = useFormatter();
  if (previousDate && getMonthStart(previousDate) === getMonthStart(date)) return null;
  const dateStyle = isSameYear(date, today) ? 'month' : 'monthYear';
  return <SectionTitle>{formatDate(date, dateStyle)}</SectionTitle>;
}
