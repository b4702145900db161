import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../context/FormatterContext';
import { useTheme } from '../../context/ThemeContext';
import { formatRelativeTime } from '../../lib/findings/formatRelativeTime';
import { formatDose } from '../../lib/medicines/formatDosage';
import { RepeatDoseRows } from '../medicines/RepeatDoseRows';
import { ListRow } from '../ui/ListRow';

/** The doses follow the repeat row, so that recording one moves no button. repeatDose may be null. */
export function OngoingEpisodeDoses({ doses, repeatDose, now, onRepeat, onOpen }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { colors } = useTheme();
  const rowStyle = [styles.row, { borderColor: colors.border }];
  return (
    <View>
      {repeatDose && <RepeatDoseRows doses={[repeatDose]} onRepeat={onRepeat} style={rowStyle} />}
      {doses.map((dose) => (
        <ListRow
          key={dose.id}
          icon="check"
          color="green"
          title={t('medicines.takenAt', { time: formatRelativeTime(dose.takenAt, now, formatter) })}
          subtitle={formatDose(dose, formatter)}
          onPress={() => onOpen(dose)}
          style={rowStyle}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    borderWidth: 0,
    borderTopWidth: 1,
    borderRadius: 0,
    paddingHorizontal: 0,
    paddingVertical: 8,
  },
});
