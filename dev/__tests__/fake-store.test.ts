import { expect, test } from 'vitest';
import { createFakeBilling } from '../stand-ins/billing.stand-in';
import { setUpDevApi } from './helpers/dev-api';

const { apiUrl, client, clock, billingProvider, getData } = await setUpDevApi();
const billing = createFakeBilling(apiUrl);

async function getPeriodEndDate({ providerRef }) {
  const subscription = await billingProvider.getSubscription(providerRef);
  return subscription.currentPeriodEnd.toISOString().slice(0, 10);
}

test.each([
  ['monthly', '2027-06-12'],
  ['yearly', '2028-05-12'],
])(
  'the provider confirms a %s purchase until %s',
  async (plan, expectedDate) => {
    expect(await getPeriodEndDate(await billing.purchase(plan))).toBe(
      expectedDate,
    );
  },
);

test('the provider does not confirm a reference that the store did not issue', async () => {
  await client.setControls({ billingOutcome: 'unconfirmed' });

  const { providerRef } = await billing.purchase('monthly');

  expect(await billingProvider.getSubscription(providerRef)).toBeNull();
});

test('a purchase renews when its period ends', async () => {
  const receipt = await billing.purchase('monthly');

  clock.setCurrentTime(new Date('2027-08-20'));

  expect(await getPeriodEndDate(receipt)).toBe('2027-09-12');
});

test('a cancelled purchase does not renew', async () => {
  const receipt = await billing.purchase('monthly');

  await billingProvider.cancelSubscription(receipt.providerRef);
  clock.setCurrentTime(new Date('2027-08-20'));

  expect(await getPeriodEndDate(receipt)).toBe('2027-06-12');
});

test('a cancelled checkout resolves to null', async () => {
  await client.setControls({ billingOutcome: 'cancel' });

  expect(await billing.purchase('monthly')).toBeNull();
});

test('a failed checkout rejects', async () => {
  await client.setControls({ billingOutcome: 'failure' });

  await expect(billing.purchase('monthly')).rejects.toThrow('declined');
});

test('restore returns the latest purchase', async () => {
  await billing.purchase('monthly');
  const latestReceipt = await billing.purchase('yearly');

  expect(await billing.restore()).toEqual(latestReceipt);
});

test('restore ignores the purchases of the test logins', async () => {
  expect(await billing.restore()).toBeNull();
});

test.each([
  ['free', 'none'],
  ['premium', 'active'],
  ['expired', 'expired'],
])(
  'years later, the %s login still has the status %s',
  async (login, expectedStatus) => {
    clock.setCurrentTime(new Date('2035-01-01'));

    const account = await getData('/me', login);

    expect(account.subscription.status).toBe(expectedStatus);
  },
);
