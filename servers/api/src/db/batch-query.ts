import { chunk } from 'es-toolkit';
import type { Queryable } from './database';

const BATCH_SIZE = 5000;

/** Runs `sql` once per batch of `rows`, with the batch as the JSON array $1 and `values` after it. */
export async function queryInBatches(
  database: Queryable,
  sql: string,
  rows: object[],
  values: unknown[] = [],
): Promise<void> {
  for (const batch of chunk(rows, BATCH_SIZE)) {
    await database.query(sql, [JSON.stringify(batch), ...values]);
  }
}
