import type { PlanId, PurchaseReceipt } from '@cityvane/shared';
import { randomUUID } from 'node:crypto';
import type { Pool } from 'pg';

export interface Purchase {
  plan: PlanId;
  purchasedAt: Date;
  cancelledAt: Date | null;
}

/** Only the purchases of the device's store account can be restored in the app. */
type StoreAccount = 'device' | 'testLogin';

export async function insertPurchase(
  database: Pool,
  storeAccount: StoreAccount,
  { plan, purchasedAt, cancelledAt }: Purchase,
): Promise<PurchaseReceipt> {
  const providerRef = randomUUID();
  await database.query(
    `INSERT INTO cityvane_dev.purchases (provider_ref, store_account, plan, purchased_at, cancelled_at)
     VALUES ($1, $2, $3, $4, $5)`,
    [providerRef, storeAccount, plan, purchasedAt, cancelledAt],
  );
  return { plan, providerRef };
}

export async function findPurchase(
  database: Pool,
  providerRef: string,
): Promise<Purchase | null> {
  const { rows } = await database.query<Purchase>(
    `SELECT plan, purchased_at AS "purchasedAt", cancelled_at AS "cancelledAt"
     FROM cityvane_dev.purchases WHERE provider_ref = $1`,
    [providerRef],
  );
  return rows[0] ?? null;
}

export async function findLatestDeviceReceipt(
  database: Pool,
): Promise<PurchaseReceipt | null> {
  const { rows } = await database.query<PurchaseReceipt>(
    `SELECT plan, provider_ref AS "providerRef" FROM cityvane_dev.purchases
     WHERE store_account = 'device' ORDER BY sequence_number DESC LIMIT 1`,
  );
  return rows[0] ?? null;
}

export async function cancelPurchase(
  database: Pool,
  providerRef: string,
  now: Date,
): Promise<void> {
  await database.query(
    `UPDATE cityvane_dev.purchases SET cancelled_at = $2
     WHERE provider_ref = $1 AND cancelled_at IS NULL`,
    [providerRef, now],
  );
}
