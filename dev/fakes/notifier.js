import { getIsoWeekday } from '../../lib/dates';
import { getCurrentTimestamp, getDatePart, getTimePart } from '../../lib/timestamps';
import { createEmitter } from './createEmitter';

export function createFakeNotifier(clock) {
  const tapEmitter = createEmitter();
  const schedules = new Map();
  const delivered = [];
  let permission = 'undetermined';
  let promptAnswer = 'granted';
  let hasPendingTap = false;

  return {
    permission: async () => permission,
    async requestPermission() {
      if (permission === 'undetermined') permission = promptAnswer;
      return permission;
    },
    async schedule(id, time, weekdays, options) {
      schedules.set(id, { time, weekdays, ...options });
    },
    cancel: async (id) => void schedules.delete(id),
    listScheduledIds: async () => [...schedules.keys()],
    dismissDelivered: async () => void delivered.splice(0),
    subscribeToTaps(listener) {
      if (hasPendingTap) listener();
      hasPendingTap = false;
      return tapEmitter.subscribe(listener);
    },

    schedules,
    /** The notifications that are showing. */
    delivered,
    setPermission(nextPermission) {
      permission = nextPermission;
    },
    setPromptAnswer(answer) {
      promptAnswer = answer;
    },
    /** Delivers and returns the notifications that are due in the clock's current minute. */
    deliverDue() {
      const now = getCurrentTimestamp(clock);
      const today = getDatePart(now);
      const dueNotifications = [...schedules.values()]
        .filter(({ time, skipDate }) => time === getTimePart(now) && skipDate !== today)
        .filter(({ weekdays }) => weekdays.includes(getIsoWeekday(today)))
        .map(({ title, body }) => ({ title, body }));
      delivered.push(...dueNotifications);
      return dueNotifications;
    },
    tapNotification() {
      if (!delivered.pop()) throw new Error('tapNotification needs a delivered notification');
      hasPendingTap = !tapEmitter.hasListeners();
      tapEmitter.emit();
    },
  };
}
