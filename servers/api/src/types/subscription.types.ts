import type { PlanId } from '@cityvane/shared';

/** A user's row in `subscriptions`. Without a row, every property but `userId` is null. */
export interface SubscriptionRecord {
  userId: string;
  plan: PlanId | null;
  status: 'pending' | 'active' | 'cancelled' | null;
  currentPeriodEnd: Date | null;
  claimedPlan: PlanId | null;
  claimedProviderRef: string | null;
  claimedAt: Date | null;
  providerCheckedAt: Date | null;
  grantedUntil: Date | null;
}
