import pg from 'pg';
import { expect, onTestFinished, vi } from 'vitest';

/** Blocks access to a table until the returned function is called. */
export async function lockTable(database, tableName) {
  const client = new pg.Client(database.url);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query(`begin; lock table ${tableName} in access exclusive mode`);
  return () => client.query('commit');
}

export function waitForBlockedQueries(database, expectedCount) {
  return vi.waitFor(
    async () => {
      const rows = await database.queryRows(
        `select from pg_stat_activity
         where datname = current_database() and wait_event_type = 'Lock'`,
      );
      expect(rows).toHaveLength(expectedCount);
    },
    { timeout: 10_000 },
  );
}
