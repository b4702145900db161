export const diaryMigration = `
  CREATE TABLE profile (
    id TEXT PRIMARY KEY,
    mode TEXT NOT NULL CHECK (mode IN ('documentation', 'research')),
    created_at TEXT NOT NULL,
    birth_year_range TEXT,
    condition_code TEXT,
    condition_label TEXT
  ) STRICT;

  -- value is JSON.
  CREATE TABLE settings (
    key TEXT PRIMARY KEY,
    value TEXT NOT NULL
  ) STRICT;

  -- A NULL label means the catalog's translated label. options is a JSON array.
  CREATE TABLE modules (
    id TEXT PRIMARY KEY,
    key TEXT NOT NULL UNIQUE,
    scope TEXT NOT NULL CHECK (scope IN ('daily', 'episode')),
    label TEXT,
    field_type TEXT NOT NULL CHECK (field_type IN
      ('scale', 'boolean', 'number', 'choice', 'multichoice', 'duration', 'time', 'text')),
    unit TEXT,
    min REAL,
    max REAL,
    options TEXT NOT NULL DEFAULT '[]',
    is_custom INTEGER NOT NULL,
    is_archived INTEGER NOT NULL DEFAULT 0
  ) STRICT;

  CREATE TABLE template_versions (
    id TEXT PRIMARY KEY,
    scope TEXT NOT NULL CHECK (scope IN ('daily', 'episode')),
    version INTEGER NOT NULL,
    created_at TEXT NOT NULL,
    UNIQUE (scope, version)
  ) STRICT;

  CREATE TABLE template_modules (
    template_version_id TEXT NOT NULL REFERENCES template_versions (id) ON DELETE CASCADE,
    module_id TEXT NOT NULL REFERENCES modules (id),
    position INTEGER NOT NULL,
    PRIMARY KEY (template_version_id, module_id)
  ) STRICT, WITHOUT ROWID;

  -- Saved state only. Unsaved changes are in entry_drafts, so they never overwrite a saved value.
  CREATE TABLE entries (
    id TEXT PRIMARY KEY,
    date TEXT NOT NULL UNIQUE,
    template_version_id TEXT NOT NULL REFERENCES template_versions (id),
    note TEXT NOT NULL DEFAULT '',
    search_text TEXT NOT NULL DEFAULT '',
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL
  ) STRICT;

  -- value is JSON. An unanswered module has no row.
  CREATE TABLE entry_values (
    entry_id TEXT NOT NULL REFERENCES entries (id) ON DELETE CASCADE,
    module_id TEXT NOT NULL REFERENCES modules (id),
    value TEXT NOT NULL,
    PRIMARY KEY (entry_id, module_id)
  ) STRICT, WITHOUT ROWID;
  CREATE INDEX entry_values_by_module ON entry_values (module_id);

  -- inputs is a JSON object from module ID to the field's input, which can be invalid.
  CREATE TABLE entry_drafts (
    date TEXT PRIMARY KEY,
    template_version_id TEXT NOT NULL REFERENCES template_versions (id),
    inputs TEXT NOT NULL,
    note TEXT NOT NULL DEFAULT '',
    updated_at TEXT NOT NULL
  ) STRICT;
`;
