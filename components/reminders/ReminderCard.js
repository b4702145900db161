import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE } from '../../constants/theme';
import { useFormatter } from '../../context/FormatterContext';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Switch } from '../ui/Switch';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { WeekdayPicker } from './WeekdayPicker';

export function ReminderCard({
  reminder,
  onPressTime,
  onChangeEnabled,
  onToggleWeekday,
  onDelete,
}) {
  const { t } = useTranslation();
  const time = useFormatter().formatTime(reminder.time);
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Touchable
          aria-label={t('reminders.changeTime', { time })}
          onPress={onPressTime}
          style={styles.time}
        >
          <Text variant="title" color={reminder.isEnabled ? 'text' : 'secondaryText'}>
            {time}
          </Text>
          <Icon name="pencil-outline" color="secondaryText" size={18} />
        </Touchable>
        <View style={styles.controls}>
          <IconButton
            icon="trash-can-outline"
            color="secondaryText"
            size={22}
            label={t('reminders.delete', { time })}
            onPress={onDelete}
          />
          <Switch
            label={t('reminders.switch', { time })}
            value={reminder.isEnabled}
            onValueChange={onChangeEnabled}
          />
        </View>
      </View>
      <WeekdayPicker
        label={t('reminders.weekdays', { time })}
        weekdays={reminder.weekdays}
        isMuted={!reminder.isEnabled}
        onToggle={onToggleWeekday}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingTop: 8 },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  time: {
    minHeight: MIN_TOUCH_SIZE,
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  controls: { flexDirection: 'row', alignItems: 'center', gap: 12, marginLeft: 'auto' },
});
