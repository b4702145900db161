import { RemindersScreen } from './RemindersScreen';

export const REMINDERS_SCREENS = { Reminders: RemindersScreen };
