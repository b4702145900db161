export const findingsMigration = `
  -- start_at and end_at are ISO 8601 with the UTC offset at which they were recorded.
  -- end_at IS NULL with is_ongoing = 0 means that the end is unknown.
  CREATE TABLE findings (
    id TEXT PRIMARY KEY,
    type TEXT NOT NULL CHECK (type IN ('episode', 'visit', 'lab', 'imaging', 'other')),
    title TEXT NOT NULL,
    description TEXT NOT NULL DEFAULT '',
    start_at TEXT NOT NULL,
    end_at TEXT,
    is_ongoing INTEGER NOT NULL DEFAULT 0,
    severity INTEGER CHECK (severity BETWEEN 0 AND 10),
    episode_count INTEGER NOT NULL DEFAULT 1 CHECK (episode_count >= 1),
    search_text TEXT NOT NULL DEFAULT '',
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    start_date TEXT GENERATED ALWAYS AS (substr(start_at, 1, 10)),
    end_date TEXT GENERATED ALWAYS AS (substr(end_at, 1, 10)),
    CHECK (is_ongoing = 0 OR end_at IS NULL)
  ) STRICT;
  CREATE INDEX findings_by_start ON findings (start_at, id);
  CREATE INDEX findings_by_type ON findings (type, start_at, id);
  CREATE INDEX findings_by_end ON findings (end_date, start_at);
  CREATE INDEX ongoing_findings ON findings (start_at) WHERE is_ongoing = 1;

  -- Answers to the modules of scope 'episode'. value is JSON.
  CREATE TABLE finding_values (
    finding_id TEXT NOT NULL REFERENCES findings (id) ON DELETE CASCADE,
    module_id TEXT NOT NULL REFERENCES modules (id),
    value TEXT NOT NULL,
    PRIMARY KEY (finding_id, module_id)
  ) STRICT, WITHOUT ROWID;
  CREATE INDEX finding_values_by_module ON finding_values (module_id);

  CREATE TABLE lab_values (
    id TEXT PRIMARY KEY,
    finding_id TEXT NOT NULL REFERENCES findings (id) ON DELETE CASCADE,
    position INTEGER NOT NULL,
    name TEXT NOT NULL,
    comparator TEXT CHECK (comparator IN ('<', '<=', '>', '>=')),
    value REAL NOT NULL,
    unit TEXT NOT NULL DEFAULT '',
    ref_low REAL,
    ref_high REAL
  ) STRICT;
  CREATE INDEX lab_values_by_finding ON lab_values (finding_id, position);

  -- file_name is relative to the photo directory: the iOS container path changes on update.
  CREATE TABLE attachments (
    id TEXT PRIMARY KEY,
    finding_id TEXT NOT NULL REFERENCES findings (id) ON DELETE CASCADE,
    position INTEGER NOT NULL,
    file_name TEXT NOT NULL UNIQUE,
    mime TEXT NOT NULL,
    created_at TEXT NOT NULL
  ) STRICT;
  CREATE INDEX attachments_by_finding ON attachments (finding_id, position);

  -- The unsaved input of the open finding editor, as JSON. There is at most one row.
  CREATE TABLE finding_drafts (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    form TEXT NOT NULL
  ) STRICT;
`;
