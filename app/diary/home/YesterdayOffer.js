import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components/ui/ListRow';
import { useFormatter } from '../../../context/FormatterContext';
import { useServices } from '../../../context/ServicesContext';
import { useForeground } from '../../../hooks/useForeground';
import { isYesterdayOffered } from '../../../lib/diary/isYesterdayOffered';
import { getCurrentTimestamp, getTimePart } from '../../../lib/timestamps';

export function YesterdayOffer({ yesterday, onOpenDate }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { clock } = useServices();
  const getTime = () => getTimePart(getCurrentTimestamp(clock));
  const [time, setTime] = useState(getTime);
  useForeground(() => setTime(getTime()));

  if (!isYesterdayOffered(time, yesterday)) return null;
  return (
    <ListRow
      icon="weather-night"
      color="indigo"
      title={t('diary.home.yesterdayOffer.title')}
      subtitle={t('diary.home.yesterdayOffer.message', {
        weekday: formatDate(yesterday.date, 'weekday'),
      })}
      onPress={() => onOpenDate(yesterday.date)}
    />
  );
}
