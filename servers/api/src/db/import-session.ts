import type { Pool, PoolClient } from 'pg';
import { acquireTransactionLock } from './database';

/** One connection that holds a city's import lock. */
export interface ImportSession {
  transaction: PoolClient;
  /** Runs `operation` atomically. In a dry run, later operations see its writes and nobody else does. */
  runAtomically<Result>(operation: () => Promise<Result>): Promise<Result>;
}

const TRANSACTION_STATEMENTS = {
  begin: 'BEGIN',
  commit: 'COMMIT',
  rollback: 'ROLLBACK',
};

const SAVEPOINT_STATEMENTS = {
  begin: 'SAVEPOINT operation',
  commit: 'RELEASE operation',
  rollback: 'ROLLBACK TO operation',
};

function createSession(
  client: PoolClient,
  statements: typeof TRANSACTION_STATEMENTS,
): ImportSession {
  return {
    transaction: client,
    async runAtomically(operation) {
      await client.query(statements.begin);
      try {
        const result = await operation();
        await client.query(statements.commit);
        return result;
      } catch (error) {
        await client.query(statements.rollback);
        throw error;
      }
    },
  };
}

/** Waits until no other command or job imports the city, then runs `operation`. */
export async function runInImportSession<Result>(
  database: Pool,
  { cityKey, isDryRun = false }: { cityKey: string; isDryRun?: boolean },
  operation: (session: ImportSession) => Promise<Result>,
): Promise<Result> {
  const client = await database.connect();
  try {
    await client.query(
      `SELECT pg_advisory_lock(hashtext('city import'), hashtext($1))`,
      [cityKey],
    );
    if (isDryRun) {
      await client.query('BEGIN');
    }
    return await operation(
      createSession(
        client,
        isDryRun ? SAVEPOINT_STATEMENTS : TRANSACTION_STATEMENTS,
      ),
    );
  } finally {
    // Closing the connection releases the lock and rolls back a dry run.
    client.release(true);
  }
}

/** Serializes writes to places until the transaction ends, because overlapping cities share venues. */
export async function lockPlaces(transaction: PoolClient): Promise<void> {
  await acquireTransactionLock(transaction, 'places');
}
