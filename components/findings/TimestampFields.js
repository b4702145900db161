import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import { changeTimestamp } from '../../lib/findings/findingTimes';
import { getDatePart, getTimePart } from '../../lib/timestamps';
import { DateField, TimeField } from '../ui/DateTimeField';
import { WrappingRow } from '../ui/WrappingRow';

/** Edits the local date and time of a timestamp. name is 'start' or 'end'. */
export function TimestampFields({ name, timestamp, maximumDate, onChange }) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const date = getDatePart(timestamp);
  const applyChanges = (changes) =>
    onChange(changeTimestamp(timestamp, changes, clock.getTimeZone()));

  return (
    <WrappingRow>
      <DateField
        label={t(`findings.times.${name}Date`)}
        value={date}
        // A picker clamps its value to the maximum, and a date recorded further east can exceed it.
        maximumDate={maximumDate && (date > maximumDate ? date : maximumDate)}
        onChange={(nextDate) => applyChanges({ date: nextDate })}
      />
      <TimeField
        label={t(`findings.times.${name}Time`)}
        value={getTimePart(timestamp)}
        onChange={(time) => applyChanges({ time })}
      />
    </WrappingRow>
  );
}
