import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  type Subscription,
} from '@cityvane/shared';
import type { SubscriptionRecord } from '../types/subscription.types';

/** An older claim is no longer reported as pending, though the provider can still confirm it. */
const MAX_PENDING_DURATION_MS = 3 * DAY_MS;

function isAfter(instant: Date | null, other: Date): boolean {
  return instant !== null && instant > other;
}

function getPremiumEnd({
  currentPeriodEnd,
  grantedUntil,
}: SubscriptionRecord): Date | null {
  return grantedUntil === null || isAfter(currentPeriodEnd, grantedUntil)
    ? currentPeriodEnd
    : grantedUntil;
}

function hasPendingClaim(record: SubscriptionRecord, now: Date): boolean {
  return (
    record.claimedAt !== null &&
    now.getTime() - record.claimedAt.getTime() < MAX_PENDING_DURATION_MS
  );
}

export function hasPremium(record: SubscriptionRecord, now: Date): boolean {
  return isAfter(getPremiumEnd(record), now);
}

export function toSubscription(
  record: SubscriptionRecord,
  now: Date,
): Subscription {
  const { plan } = record;
  const currentPeriodEnd = getPremiumEnd(record)?.toISOString() ?? null;
  if (isAfter(record.currentPeriodEnd, now)) {
    const status = record.status === 'cancelled' ? 'cancelled' : 'active';
    return { plan, status, currentPeriodEnd };
  }
  if (isAfter(record.grantedUntil, now)) {
    return { plan: null, status: 'active', currentPeriodEnd };
  }
  if (hasPendingClaim(record, now)) {
    return {
      plan: record.claimedPlan,
      status: 'pending',
      currentPeriodEnd: null,
    };
  }
  return {
    plan,
    status: currentPeriodEnd ? 'expired' : 'none',
    currentPeriodEnd,
  };
}

/** True at the period end, every minute while a payment is expected, and hourly otherwise. */
export function isProviderCheckDue(
  record: SubscriptionRecord,
  now: Date,
): boolean {
  const { currentPeriodEnd, providerCheckedAt } = record;
  if (currentPeriodEnd === null && record.claimedProviderRef === null) {
    return false;
  }
  if (providerCheckedAt === null) {
    return true;
  }
  const hasPeriodEnded = !isAfter(currentPeriodEnd, now);
  if (hasPeriodEnded && isAfter(currentPeriodEnd, providerCheckedAt)) {
    return true;
  }
  const isPaymentExpected =
    hasPendingClaim(record, now) ||
    (hasPeriodEnded && record.status === 'active');
  const intervalMs = isPaymentExpected ? MINUTE_MS : HOUR_MS;
  return now.getTime() - providerCheckedAt.getTime() >= intervalMs;
}
