import type {
  Billing,
  BillingPlan,
} from '@cityvane/mobile/src/types/dependency.types';
import { createControlClient } from '../controls/control-client';

const PLANS: BillingPlan[] = [
  { id: 'monthly', priceAmount: 3.99, priceText: '€3.99' },
  { id: 'yearly', priceAmount: 29.99, priceText: '€29.99' },
];

/** The app's side of the fake store. The `billingOutcome` control decides how a purchase ends. */
export function createFakeBilling(apiBaseUrl: string): Billing {
  const client = createControlClient(apiBaseUrl);
  return {
    getPlans: async () => PLANS,
    async purchase(plan) {
      const { controls } = await client.getStatus();
      switch (controls.billingOutcome) {
        case 'success':
          return client.createPurchase(plan);
        case 'unconfirmed':
          return { plan, providerRef: `unconfirmed-${Date.now()}` };
        case 'cancel':
          return null;
        case 'failure':
          throw new Error('The fake store declined the payment');
      }
    },
    restore: client.findRestorablePurchase,
  };
}
