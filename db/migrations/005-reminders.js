export const remindersMigration = `
  -- time is HH:mm. weekdays is a JSON array of ISO weekdays, where Monday is 1.
  CREATE TABLE reminders (
    id TEXT PRIMARY KEY,
    time TEXT NOT NULL,
    weekdays TEXT NOT NULL,
    is_enabled INTEGER NOT NULL
  ) STRICT;
`;
