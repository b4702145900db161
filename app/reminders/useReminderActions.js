import { useTranslation } from 'react-i18next';

import { addReminder } from '../../actions/reminders/addReminder';
import { updateReminder } from '../../actions/reminders/updateReminder';
import { useServices } from '../../context/ServicesContext';
import { deleteReminder } from '../../db/reminders';
import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';
import { toggleWeekday } from '../../lib/reminders/weekdays';
import { showToast } from '../../store/toastStore';

/** The handlers of the Reminders screen. Each change is stored at once. */
export function useReminderActions(requestPermission) {
  const { t } = useTranslation();
  const services = useServices();
  const confirmAction = useConfirm();

  const storeChanges = ({ id }, changes) => updateReminder(services, id, () => changes);

  const [createReminder] = useAction(async (time) =>
    addReminder(services, { time, isEnabled: await requestPermission() }),
  );
  const [changeTime] = useAction((reminder, time) => storeChanges(reminder, { time }));
  const [changeEnabled] = useAction(async (reminder, isEnabled) => {
    if (!isEnabled || (await requestPermission())) await storeChanges(reminder, { isEnabled });
    else showToast({ message: t('reminders.denied.title') });
  });
  const [changeWeekday] = useAction(({ id }, weekday) => {
    services.haptics.signalSelection();
    return updateReminder(services, id, (reminder) => {
      const weekdays = toggleWeekday(reminder.weekdays, weekday);
      if (weekdays.length > 0) return { weekdays };
      showToast({ message: t('reminders.lastWeekday') });
      return {};
    });
  });
  const [removeReminder] = useAction(async ({ id }) => {
    if (await confirmAction({ title: t('reminders.deleteQuestion') })) {
      await services.database.write((connection) => deleteReminder(connection, id));
    }
  });

  return { createReminder, changeTime, changeEnabled, changeWeekday, removeReminder };
}
