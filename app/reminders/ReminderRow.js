export function ReminderRow() {
  return null;
}
