/** The time that the picker proposes for the first, second and third reminder. */
export const SUGGESTED_REMINDER_TIMES = ['20:00', '08:00', '13:00'];
export const MAX_REMINDER_COUNT = 3;
export const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
