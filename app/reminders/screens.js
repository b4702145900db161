export const REMINDERS_SCREENS = {};
