import type { EntrySummary } from '@/lib/api.gen';

import {
  createDevice,
  createMemberDevice,
  createPremiumDevice,
  followEntries,
} from '../testDevice';
import type { TestServiceOptions } from '../testServices';

const deviceFactories = {
  guest: createDevice,
  free: createMemberDevice,
  premium: createPremiumDevice,
};

/** Returns the services of a device on which a new user of `role` has followed `entries`. */
export async function prepareServices(
  role: keyof typeof deviceFactories,
  entries: EntrySummary[] = [],
  options?: TestServiceOptions,
) {
  const device = await deviceFactories[role](options);
  await followEntries(device, entries);
  return device.services;
}
