import { diaryMigration } from './001-diary';
import { findingsMigration } from './002-findings';
import { medicinesMigration } from './003-medicines';
import { researchMigration } from './004-research';
import { remindersMigration } from './005-reminders';

/** Index n upgrades schema version n to n + 1. Append only: a released migration never changes. */
export const MIGRATIONS = [
  diaryMigration,
  findingsMigration,
  medicinesMigration,
  researchMigration,
  remindersMigration,
];
