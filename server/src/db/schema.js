import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  customType,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

const bytea = customType({ dataType: () => 'bytea' });

// No table has a timestamp or serial column: one receive time would date a whole diary.
export const participants = pgTable(
  'participants',
  {
    idHash: bytea('id_hash').primaryKey(),
    isWithdrawn: boolean('is_withdrawn').notNull().default(false),
    exportId: uuid('export_id').unique(),
    consentVersion: text('consent_version'),
    birthYearRange: text('birth_year_range'),
    lastSequenceNumber: bigint('last_sequence_number', { mode: 'number' }),
  },
  () => [
    check(
      'withdrawn_keeps_only_hash',
      sql`not is_withdrawn or num_nonnulls(export_id, consent_version, birth_year_range, last_sequence_number) = 0`,
    ),
  ],
);

export const records = pgTable(
  'records',
  {
    exportId: uuid('export_id')
      .notNull()
      .references(() => participants.exportId),
    dayOffset: integer('day_offset').notNull(),
    // The record's recordId, or "<key>:<dayOffset>" if it has none.
    identity: text('identity').notNull(),
    key: text('key').notNull(),
    payload: jsonb('payload').notNull(),
  },
  (table) => [primaryKey({ columns: [table.exportId, table.identity] })],
);
