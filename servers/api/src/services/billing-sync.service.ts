import { SECOND_MS } from '@cityvane/shared';
import { withTimeout } from 'es-toolkit';
import {
  deleteClaim,
  findSubscription,
  markProviderChecked,
  savePurchase,
  type ConfirmedPurchase,
} from '../db/repositories/subscription.repository';
import type { AppDependencies } from '../types/dependency.types';
import type { SubscriptionRecord } from '../types/subscription.types';
import { getErrorCode } from '../utils/error.utils';
import { hasPremium, isProviderCheckDue } from '../utils/subscription.utils';

/** One request calls the provider at most three times in sequence, within the phone's 8 s. */
export const BILLING_TIMEOUT_MS = 2.5 * SECOND_MS;

type BillingDependencies = Pick<
  AppDependencies,
  'database' | 'clock' | 'logger' | 'billingProvider'
>;

/** Resolves to null unless the provider confirms `providerRef` within the timeout. */
async function fetchPurchase(
  { billingProvider, logger }: BillingDependencies,
  providerRef: string | null,
): Promise<ConfirmedPurchase | null> {
  if (!billingProvider || providerRef === null) {
    return null;
  }
  try {
    const subscription = await withTimeout(
      () => billingProvider.getSubscription(providerRef),
      BILLING_TIMEOUT_MS,
    );
    return subscription && { ...subscription, providerRef };
  } catch (error) {
    // The provider's message can quote the receipt or the customer's address.
    logger.warn({ code: getErrorCode(error) }, 'getSubscription failed');
    return null;
  }
}

/** Stores the provider's state of the user's purchase and claim. Without an answer, both stay. */
export async function syncSubscription(
  dependencies: BillingDependencies,
  userId: string,
): Promise<void> {
  const { database, clock, billingProvider } = dependencies;
  const record = billingProvider && (await findSubscription(database, userId));
  if (!record) {
    return;
  }
  const checkedAt = clock.getCurrentTime();
  const [currentPurchase, claimedPurchase] = await Promise.all([
    fetchPurchase(dependencies, record.providerRef),
    fetchPurchase(dependencies, record.claimedProviderRef),
  ]);
  if (currentPurchase) {
    await savePurchase(database, userId, currentPurchase);
  }
  if (claimedPurchase) {
    await savePurchase(database, userId, claimedPurchase);
    await deleteClaim(database, userId, claimedPurchase.providerRef);
  }
  await markProviderChecked(database, userId, checkedAt);
}

/** Returns whether the user has Premium now. It does no I/O unless a provider check is due. */
export async function checkPremium(
  dependencies: BillingDependencies,
  record: SubscriptionRecord,
): Promise<boolean> {
  const { database, clock, billingProvider } = dependencies;
  const now = clock.getCurrentTime();
  if (!billingProvider || !isProviderCheckDue(record, now)) {
    return hasPremium(record, now);
  }
  await syncSubscription(dependencies, record.userId);
  const syncedRecord = await findSubscription(database, record.userId);
  return syncedRecord !== null && hasPremium(syncedRecord, now);
}
