export const researchMigration = `
  -- One row in research mode, none otherwise. The participant ID is in secure storage;
  -- participant_hash is its SHA-256 and tells which stored ID belongs to this database.
  CREATE TABLE research_identity (
    participant_hash TEXT PRIMARY KEY,
    consent_version TEXT NOT NULL,
    consented_at TEXT NOT NULL,
    shares_condition INTEGER NOT NULL,
    origin_date TEXT,
    sequence_number INTEGER NOT NULL DEFAULT 0,
    is_paused INTEGER NOT NULL DEFAULT 0
  ) STRICT;

  -- A batch is deleted once it is sent. next_attempt_time is in epoch milliseconds;
  -- NULL means the next app start.
  CREATE TABLE research_batches (
    id TEXT PRIMARY KEY,
    state TEXT NOT NULL DEFAULT 'pending' CHECK (state IN ('pending', 'failed')),
    attempt_count INTEGER NOT NULL DEFAULT 0,
    next_attempt_time INTEGER DEFAULT 0,
    last_error TEXT
  ) STRICT;

  -- One row per shared record. source_id is an entry's date, a finding's ID, or 'profile'.
  -- record_id is a UUID v4 that is fixed at insert, so that every backup holds the same one.
  CREATE TABLE research_records (
    source_id TEXT PRIMARY KEY,
    record_key TEXT NOT NULL,
    date TEXT,
    record_id TEXT NOT NULL DEFAULT (lower(
      hex(randomblob(4)) || '-' || hex(randomblob(2)) || '-4' || substr(hex(randomblob(2)), 2)
      || '-' || substr('89ab', (random() & 3) + 1, 1) || substr(hex(randomblob(2)), 2)
      || '-' || hex(randomblob(6)))),
    is_deleted INTEGER NOT NULL DEFAULT 0,
    is_sent INTEGER NOT NULL DEFAULT 0,
    batch_id TEXT REFERENCES research_batches (id) ON DELETE SET NULL
  ) STRICT;
  CREATE INDEX research_records_by_date ON research_records (date, source_id);
  CREATE INDEX research_records_by_batch ON research_records (batch_id, is_sent);

  CREATE TRIGGER research_set_origin AFTER INSERT ON research_records
  BEGIN
    UPDATE research_identity SET origin_date = NEW.date WHERE origin_date IS NULL;
  END;

  -- Only an insert adds a record, so a row that predates the consent and was left out stays out.
  -- Every change clears batch_id, so the response to an earlier request cannot mark it sent.
  CREATE TRIGGER research_entry_insert AFTER INSERT ON entries
  WHEN EXISTS (SELECT 1 FROM research_identity)
  BEGIN
    INSERT INTO research_records (source_id, record_key, date) VALUES (NEW.date, 'entry', NEW.date)
    ON CONFLICT DO UPDATE SET is_deleted = 0, is_sent = 0, batch_id = NULL;
  END;

  CREATE TRIGGER research_entry_update AFTER UPDATE ON entries
  BEGIN
    UPDATE research_records SET is_sent = 0, batch_id = NULL WHERE source_id = NEW.date;
  END;

  CREATE TRIGGER research_entry_delete AFTER DELETE ON entries
  BEGIN
    UPDATE research_records SET is_deleted = 1, is_sent = 0, batch_id = NULL
    WHERE source_id = OLD.date;
  END;

  CREATE TRIGGER research_finding_insert AFTER INSERT ON findings
  WHEN EXISTS (SELECT 1 FROM research_identity)
  BEGIN
    INSERT INTO research_records (source_id, record_key, date)
    VALUES (NEW.id, 'finding_' || NEW.type, NEW.start_date)
    ON CONFLICT DO UPDATE SET record_key = excluded.record_key, date = excluded.date,
      is_deleted = 0, is_sent = 0, batch_id = NULL;
  END;

  CREATE TRIGGER research_finding_update AFTER UPDATE ON findings
  BEGIN
    UPDATE research_records
    SET record_key = 'finding_' || NEW.type, date = NEW.start_date, is_sent = 0, batch_id = NULL
    WHERE source_id = NEW.id;
  END;

  CREATE TRIGGER research_finding_delete AFTER DELETE ON findings
  BEGIN
    UPDATE research_records SET is_deleted = 1, is_sent = 0, batch_id = NULL
    WHERE source_id = OLD.id;
  END;

  -- The code 'other' stands for a typed name, which is never sent.
  CREATE TRIGGER research_condition_update AFTER UPDATE OF condition_code ON profile
  WHEN NEW.condition_code IS NOT OLD.condition_code
    AND EXISTS (SELECT 1 FROM research_identity WHERE shares_condition = 1)
  BEGIN
    INSERT INTO research_records (source_id, record_key, is_deleted)
    VALUES ('profile', 'profile', coalesce(NEW.condition_code, 'other') = 'other')
    ON CONFLICT DO UPDATE SET is_deleted = excluded.is_deleted, is_sent = 0, batch_id = NULL;
  END;
`;
