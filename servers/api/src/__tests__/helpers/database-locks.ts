import { onTestFinished, vi } from 'vitest';

export const WAIT_OPTIONS = { timeout: 50_000, interval: 100 };

/** Resolves when a query in `database` is blocked by a lock. */
export async function waitForBlockedQuery(database) {
  await vi.waitUntil(async () => {
    const { rowCount } = await database.query(
      `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
    );
    return rowCount > 0;
  }, WAIT_OPTIONS);
}

/** Blocks every query on a table until the returned function is called or the test ends. */
export async function lockTable(database, tableName) {
  const client = await database.connect();
  onTestFinished(() => client.release(true));
  await client.query(`BEGIN; LOCK TABLE ${tableName}`);
  return () => client.query('ROLLBACK');
}
