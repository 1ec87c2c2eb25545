import { onTestFinished, vi } from 'vitest';

export const WAIT_OPTIONS = { timeout: 150_000, interval: 100 };

/** Resolves when `queryCount` queries in `database` are blocked by a lock. */
export async function waitForBlockedQuery(database, queryCount = 1) {
  await vi.waitUntil(async () => {
    const { rowCount } = await database.query(
      `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
    );
    return rowCount >= queryCount;
  }, WAIT_OPTIONS);
}

/** Blocks every query on a table until the returned function is called or the test ends. */
export async function lockTable(database, tableName) {
  const client = await database.connect();
  onTestFinished(() => client.release(true));
  await client.query(`BEGIN; LOCK TABLE ${tableName}`);
  return () => client.query('ROLLBACK');
}
