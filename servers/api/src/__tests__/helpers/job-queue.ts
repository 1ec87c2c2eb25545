import PgBoss from 'pg-boss';

export function dropJobQueues(database) {
  return database.query('DROP SCHEMA IF EXISTS pgboss CASCADE');
}

/** Returns the states of a queue's jobs, oldest first. */
export async function listJobStates(database, queueName) {
  const { rows } = await database.query(
    'SELECT state FROM pgboss.job WHERE name = $1 ORDER BY created_on',
    [queueName],
  );
  return rows.map(row => row.state);
}

// pg-boss reads the database's clock, so the helpers below move its jobs into the past.

export async function backdateJobSlots(database, interval) {
  await database.query(
    'UPDATE pgboss.job SET singleton_on = singleton_on - $1::interval',
    [interval],
  );
}

export async function skipRetryDelays(database) {
  await database.query(
    `UPDATE pgboss.job SET start_after = now() WHERE state = 'retry'`,
  );
}

/** Lets the active jobs time out, and runs the check that a worker runs every two minutes. */
export async function expireActiveJobs(database) {
  await database.query(
    `UPDATE pgboss.job SET started_on = started_on - expire_in WHERE state = 'active'`,
  );
  await new PgBoss({
    db: { executeSql: (text, values) => database.query(text, values) },
  }).expire();
}
