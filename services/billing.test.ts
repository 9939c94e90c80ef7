import { createMemberDevice, setTier } from '@/test/testDevice';

import { createServerBilling } from './billing';

let device, billing;

beforeEach(async () => {
  device = await createMemberDevice();
  billing = createServerBilling(device.services.server);
});

it('has no offer', async () => {
  expect(await billing.getOffer()).toBeNull();
});

it('fails a purchase and leaves the tier unchanged', async () => {
  expect(await billing.purchase()).toBe('failed');
  expect(await billing.status()).toEqual({ tier: 'free' });
});

it('finds nothing to restore for an account that never had premium', async () => {
  expect(await billing.restore()).toBe('notFound');
});

it.each([
  ['premium', 'success'],
  ['free', 'expired'],
] as const)('restores a subscription whose tier is now %s as %s', async (tier, expected) => {
  await setTier(device, tier);

  expect(await billing.restore()).toBe(expected);
});
