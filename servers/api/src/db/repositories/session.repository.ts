import type { Queryable } from '../database';

export interface SessionRecord {
  userId: string;
  currentPeriodEnd: Date | null;
}

export async function findSession(
  database: Queryable,
  tokenHash: Buffer,
): Promise<SessionRecord | null> {
  const { rows } = await database.query<SessionRecord>({
    name: 'find-session',
    text: `SELECT user_id AS "userId", current_period_end AS "currentPeriodEnd"
           FROM sessions LEFT JOIN subscriptions USING (user_id)
           WHERE token_hash = $1`,
    values: [tokenHash],
  });
  return rows[0] ?? null;
}
