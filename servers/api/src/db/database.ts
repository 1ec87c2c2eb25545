import pg, { type Pool, type PoolClient } from 'pg';

const CONNECTION_TIMEOUT_MS = 5000;

/** Repositories accept the pool or the caller's transaction. */
export type Queryable = Pool | PoolClient;

export function createDatabase(databaseUrl: string): Pool {
  const database = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // A dropped connection also rejects its query, and the pool replaces it. Without these
  // listeners, its 'error' event would terminate the process.
  database.on('error', () => {});
  database.on('connect', client => client.on('error', () => {}));
  return database;
}

export async function runInTransaction<Result>(
  database: Pool,
  operation: (transaction: PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await database.connect();
  try {
    await client.query('BEGIN');
    const result = await operation(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    // ROLLBACK fails only on a dropped connection, where `error` is the better report.
    await client.query('ROLLBACK').catch(() => {});
    throw error;
  } finally {
    client.release();
  }
}

export async function pingDatabase(database: Queryable): Promise<void> {
  await database.query('SELECT 1');
}
