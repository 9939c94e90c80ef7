import { setTimeout as delay } from 'node:timers/promises';

import { addDays } from 'date-fns/addDays';

import type { EntrySummary, Follow } from '@/lib/api.gen';
import { type FollowAction, followActionValues } from '@/lib/followActions';
import { serverApi } from '@/store/api/serverApi';
import { createAppStore } from '@/store/createAppStore';
import { selectLiveFollows } from '@/store/selectors/follows';
import { selectUpcomingSections } from '@/store/selectors/releases';
import { syncAccount } from '@/store/sync/syncAccount';
import { changeEntryFollow } from '@/store/thunks/follows';
import { refreshDeviceState } from '@/store/thunks/lifecycle';
import { signInWithEmailCode } from '@/store/thunks/session';
import { restoreState } from '@/store/thunks/storage';

import { MemoryStorage } from './memoryStorage';
import {
  buildAuthorization,
  createUniqueEmail,
  requestEmailCode,
  serverClient,
} from './serverClient';
import { createTestServices, type TestServiceOptions, type TestServices } from './testServices';

/** A real store on test services. It does not poll: a test syncs it with syncDevice. */
export interface TestDevice {
  store: ReturnType<typeof createAppStore>;
  services: TestServices;
}

const launchedDevices: TestDevice[] = [];

// RTK Query's cache timers would keep Jest running for 60 s after the last test.
afterAll(() => {
  for (const { store } of launchedDevices) store.dispatch(serverApi.util.resetApiState());
});

/** A guest's device with its store restored, as after launch. */
export function createDevice(options?: TestServiceOptions) {
  return launchDevice(createTestServices(options));
}

/** A device signed in to a new free account, or to the account of `email`. */
export async function createMemberDevice(options: TestServiceOptions & { email?: string } = {}) {
  const device = await createDevice(options);
  return { ...device, email: await signIn(device, options.email) };
}

export async function createPremiumDevice(options?: TestServiceOptions) {
  const device = await createMemberDevice(options);
  await setTier(device, 'premium');
  return device;
}

/** Two devices on one new free account. */
export async function createDevicePair() {
  const firstDevice = await createMemberDevice();
  return [firstDevice, await createMemberDevice({ email: firstDevice.email })];
}

/** Kills the app and launches it again on what it had stored. `device` is unusable afterward. */
export async function restartDevice({ services }: TestDevice, options?: TestServiceOptions) {
  services.network.setMode('offline');
  const nextServices = createTestServices({
    storage: new MemoryStorage(new Map(services.storage.valuesByKey)),
    permission: await services.pushGateway.getPermission(),
    pushToken: (await services.pushGateway.getToken()) ?? undefined,
    ...options,
  });
  for (const notification of services.notificationScheduler.pendingById.values()) {
    await nextServices.notificationScheduler.scheduleNotification(notification);
  }
  return launchDevice(nextServices);
}

async function launchDevice(services: TestServices): Promise<TestDevice> {
  const device = { store: createAppStore(services), services };
  launchedDevices.push(device);
  await device.store.dispatch(restoreState());
  if (device.store.getState().device.launchStatus === 'ready') {
    await dispatchAndWait(device, refreshDeviceState());
  }
  return device;
}

/** Waits until the store's listeners and requests have finished. A held response does not count. */
export async function waitUntilIdle({ services: { network } }: Pick<TestDevice, 'services'>) {
  // The fakes resolve in microtasks, so after a timer only a request can be unfinished.
  do await delay(1);
  while (network.pendingRequestCount > 0);
}

export async function dispatchAndWait(device: TestDevice, action) {
  const result = await device.store.dispatch(action);
  await waitUntilIdle(device);
  return result;
}

export function syncDevice(device: TestDevice) {
  return dispatchAndWait(device, syncAccount());
}

export function reconnectDevice(device: TestDevice) {
  device.services.network.setMode('online');
  return syncDevice(device);
}

/** Signs in, to a new account by default, and returns the email. */
export async function signIn(device: TestDevice, email = createUniqueEmail()) {
  const code = await requestEmailCode(email);
  await dispatchAndWait(device, signInWithEmailCode({ email, code }));
  return email;
}

/** `free` is a subscription that has expired. */
export async function setTier(device: TestDevice, tier: 'free' | 'premium') {
  const authorization = buildAuthorization(device.services.server.sessionToken);
  const { serverTime } = (await serverClient.get('/sync', authorization)).data;
  const expiresAt = addDays(serverTime, tier === 'premium' ? 365 : -1);
  await serverClient.put('/dev/premium', { expiresAt }, authorization);
  await syncDevice(device);
}

export function applyFollowAction(device: TestDevice, action: FollowAction, entry: EntrySummary) {
  return dispatchAndWait(device, changeEntryFollow(entry, followActionValues[action]));
}

export async function followEntries(device: TestDevice, entries: EntrySummary[]) {
  for (const entry of entries) await applyFollowAction(device, 'follow', entry);
}

export function listSortedIds(entries: { id: string }[]) {
  return entries.map((entry) => entry.id).sort();
}

/** The ids of the titles under Upcoming, sorted. */
export function listFeedItemIds({ store }: TestDevice) {
  const rows = selectUpcomingSections(store.getState()).flatMap((section) => section.releases);
  return listSortedIds(rows.map(({ release }) => release.item));
}

/** The target ids of the follows that the device shows, sorted. */
export function listFollowedIds({ store }: TestDevice) {
  return selectLiveFollows(store.getState())
    .map((follow) => follow.targetId)
    .sort();
}

/** The follows that the server holds for the device's account, without the deleted ones. */
export async function fetchServerFollows({ services }: TestDevice): Promise<Follow[]> {
  const authorization = buildAuthorization(services.server.sessionToken);
  const { follows } = (await serverClient.get('/sync', authorization)).data;
  return follows.filter((follow: Follow) => !follow.deletedAt);
}

export async function fetchServerFollowedIds(device: TestDevice) {
  return (await fetchServerFollows(device)).map((follow) => follow.targetId).sort();
}
