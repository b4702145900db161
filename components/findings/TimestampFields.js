import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { changeTimestamp } from '../../lib/findings/findingTimes';
import { getDatePart, getTimePart } from '../../lib/timestamps';
import { DateField, TimeField } from '../ui/DateTimeField';

/** Edits the local date and time of a timestamp. name is 'start' or 'end'. */
export function TimestampFields({ name, timestamp, maximumDate, onChange }) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const date = getDatePart(timestamp);
  const applyChanges = (changes) =>
    onChange(changeTimestamp(timestamp, changes, clock.getTimeZone()));

  return (
    <View style={styles.row}>
      <DateField
        label={t(`findings.times.${name}Date`)}
        value={date}
        // A picker clamps its value to the maximum, and a date recorded further east can exceed it.
        maximumDate={maximumDate && (date > maximumDate ? date : maximumDate)}
        onChange={(nextDate) => applyChanges({ date: nextDate })}
        style={styles.field}
      />
      <TimeField
        label={t(`findings.times.${name}Time`)}
        value={getTimePart(timestamp)}
        onChange={(time) => applyChanges({ time })}
        style={styles.field}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  field: { flexGrow: 1, maxWidth: '100%' },
});
