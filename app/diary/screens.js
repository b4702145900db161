import { CalendarScreen } from './CalendarScreen';
import { EntryEditorScreen } from './EntryEditorScreen';

export const DIARY_SCREENS = { EntryEditor: EntryEditorScreen, Calendar: CalendarScreen };
