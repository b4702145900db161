export const medicinesMigration = `
  CREATE TABLE medicines (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    kind TEXT NOT NULL CHECK (kind IN ('regular', 'as_needed')),
    created_at TEXT NOT NULL
  ) STRICT;

  -- One row per period with the same dose. Both dates are inclusive; a NULL end_date is open.
  CREATE TABLE dosages (
    id TEXT PRIMARY KEY,
    medicine_id TEXT NOT NULL REFERENCES medicines (id) ON DELETE CASCADE,
    amount REAL NOT NULL CHECK (amount > 0),
    unit TEXT NOT NULL,
    frequency TEXT NOT NULL DEFAULT '',
    start_date TEXT NOT NULL,
    end_date TEXT CHECK (end_date >= start_date)
  ) STRICT;
  CREATE INDEX dosages_by_medicine ON dosages (medicine_id, start_date);

  -- A dose that was taken. It outlives the episode that it was recorded on.
  CREATE TABLE doses (
    id TEXT PRIMARY KEY,
    medicine_id TEXT NOT NULL REFERENCES medicines (id) ON DELETE CASCADE,
    finding_id TEXT REFERENCES findings (id) ON DELETE SET NULL,
    taken_at TEXT NOT NULL,
    amount REAL NOT NULL CHECK (amount > 0),
    unit TEXT NOT NULL,
    lot_number TEXT NOT NULL DEFAULT ''
  ) STRICT;
  CREATE INDEX doses_by_time ON doses (taken_at, id);
  CREATE INDEX doses_by_medicine ON doses (medicine_id, taken_at);
  CREATE INDEX doses_by_finding ON doses (finding_id);
`;
