import type { PurchaseReceipt } from '@cityvane/shared';
import type { SubscriptionRecord } from '../../types/subscription.types';
import type { Queryable } from '../database';

/** The columns of a SubscriptionRecord, for a query that joins `subscriptions USING (user_id)`. */
export const SUBSCRIPTION_COLUMNS = `user_id AS "userId", plan, status,
  current_period_end AS "currentPeriodEnd",
  claimed_plan AS "claimedPlan", claimed_provider_ref AS "claimedProviderRef",
  claimed_at AS "claimedAt", provider_checked_at AS "providerCheckedAt",
  granted_until AS "grantedUntil"`;

export async function findSubscription(
  database: Queryable,
  userId: string,
): Promise<SubscriptionRecord | null> {
  const { rows } = await database.query<SubscriptionRecord>(
    `SELECT ${SUBSCRIPTION_COLUMNS} FROM subscriptions WHERE user_id = $1`,
    [userId],
  );
  return rows[0] ?? null;
}

export async function saveClaim(
  database: Queryable,
  userId: string,
  receipt: PurchaseReceipt,
  now: Date,
): Promise<void> {
  await database.query(
    `INSERT INTO subscriptions (user_id, claimed_plan, claimed_provider_ref, claimed_at)
     VALUES ($1, $2, $3, $4)
     ON CONFLICT (user_id) DO UPDATE
     SET claimed_plan = $2, claimed_provider_ref = $3, claimed_at = $4`,
    [userId, receipt.plan, receipt.providerRef, now],
  );
}

export async function deleteClaim(
  database: Queryable,
  userId: string,
  providerRef: string,
): Promise<void> {
  await database.query(
    `UPDATE subscriptions SET claimed_plan = NULL, claimed_provider_ref = NULL, claimed_at = NULL
     WHERE user_id = $1 AND claimed_provider_ref = $2`,
    [userId, providerRef],
  );
}

export async function markProviderChecked(
  database: Queryable,
  userId: string,
  now: Date,
): Promise<void> {
  await database.query(
    'UPDATE subscriptions SET provider_checked_at = $2 WHERE user_id = $1',
    [userId, now],
  );
}

/** Returns the new end of the grant, or null if no account has `email`. */
export async function extendGrant(
  database: Queryable,
  email: string,
  dayCount: number,
  now: Date,
): Promise<Date | null> {
  const { rows } = await database.query<{ grantedUntil: Date }>(
    `INSERT INTO subscriptions (user_id, granted_until)
     SELECT id, $3::timestamptz + $2 * interval '24 hours' FROM users WHERE email = $1
     ON CONFLICT (user_id) DO UPDATE
     SET granted_until = $2 * interval '24 hours'
       + greatest($3, subscriptions.current_period_end, subscriptions.granted_until)
     RETURNING granted_until AS "grantedUntil"`,
    [email, dayCount, now],
  );
  return rows[0]?.grantedUntil ?? null;
}
