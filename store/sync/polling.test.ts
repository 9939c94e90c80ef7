import { setTimeZone } from '@/test/deviceClock';
import { importMovies } from '@/test/serverClient';
import {
  createDevice,
  createDevicePair,
  createMemberDevice,
  createPremiumDevice,
  followEntries,
  listFollowedIds,
  waitUntilIdle,
} from '@/test/testDevice';

import { startPolling } from './polling';
import { selectIsOffline, selectToday } from '../slices/deviceSlice';

afterEach(() => jest.useRealTimers());

async function startPollingOnFakeTimers(device, now = Date.now()) {
  jest.useFakeTimers({ now, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  const stopPolling = device.store.dispatch(startPolling());
  await waitUntilIdle(device);
  return stopPolling;
}

/** Returns the seconds in which the device requested /sync. */
async function advanceSeconds(device, secondCount) {
  const { requests } = device.services.network;
  const syncSeconds = [];
  for (let second = 1; second <= secondCount; second += 1) {
    const requestCount = requests.length;
    jest.advanceTimersByTime(1_000);
    await waitUntilIdle(device);
    if (requests.includes('GET /sync', requestCount)) syncSeconds.push(second);
  }
  return syncSeconds;
}

it("receives another device's follow within 4 s", async () => {
  const [movie] = await importMovies(1);
  const [phone, tablet] = await createDevicePair();
  await startPollingOnFakeTimers(tablet);
  await followEntries(phone, [movie]);

  await advanceSeconds(tablet, 4);

  expect(listFollowedIds(tablet)).toEqual([movie.id]);
});

it('doubles the delay after each failure, up to 30 s', async () => {
  const device = await createMemberDevice();
  device.services.network.setMode('offline');
  await startPollingOnFakeTimers(device);

  expect(await advanceSeconds(device, 90)).toEqual([4, 12, 28, 58, 88]);
});

it('returns to 4 s after a success', async () => {
  const device = await createMemberDevice();
  device.services.network.setMode('offline');
  await startPollingOnFakeTimers(device);
  await advanceSeconds(device, 12);
  device.services.network.setMode('online');

  expect(await advanceSeconds(device, 24)).toEqual([16, 20, 24]);
});

it('sends nothing after it is stopped', async () => {
  const device = await createMemberDevice();
  const stopPolling = await startPollingOnFakeTimers(device);

  stopPolling();

  expect(await advanceSeconds(device, 10)).toEqual([]);
});

it("ends a guest's offline state when the server answers again", async () => {
  const device = await createDevice({ networkMode: 'offline' });
  await startPollingOnFakeTimers(device);
  const wasOffline = selectIsOffline(device.store.getState());
  device.services.network.setMode('online');

  await advanceSeconds(device, 4);

  expect([wasOffline, selectIsOffline(device.store.getState())]).toEqual([true, false]);
});

it("refreshes a guest's catalog after 15 minutes, and sends nothing before", async () => {
  const device = await createDevice();
  await followEntries(device, await importMovies(1));
  await startPollingOnFakeTimers(device);
  const { requests } = device.services.network;
  requests.length = 0;
  await advanceSeconds(device, 8);
  jest.setSystemTime(Date.now() + 15 * 60_000);

  await advanceSeconds(device, 8);

  expect(requests.sort()).toEqual(['GET /healthz', 'POST /catalog/lookup']);
});

it('changes today at local midnight', async () => {
  setTimeZone('America/Los_Angeles');
  const device = await createDevice();
  await startPollingOnFakeTimers(device, Date.parse('2031-12-31T23:59:58-08:00'));
  await advanceSeconds(device, 1);
  const previousDate = selectToday(device.store.getState());

  await advanceSeconds(device, 1);

  expect([previousDate, selectToday(device.store.getState())]).toEqual([
    '2031-12-31',
    '2032-01-01',
  ]);
});

it('changes no state and writes nothing on an idle poll', async () => {
  const device = await createPremiumDevice();
  const { network, storage } = device.services;
  await followEntries(device, await importMovies(1));
  // Other test files raise the shared server's catalog revision.
  const [{ revision }] = Object.values(device.store.getState().catalog.versionsById);
  network.setMode({ status: 200, data: { revision, items: [], people: [] } }, /lookup/);
  const expectedState = device.store.getState();
  network.requests.length = 0;
  storage.writeCount = 0;

  const stopPolling = device.store.dispatch(startPolling());
  await waitUntilIdle(device).finally(stopPolling);

  expect(network.requests.sort()).toEqual(['GET /sync', 'POST /catalog/lookup']);
  expect(device.store.getState()).toBe(expectedState);
  expect(storage.writeCount).toBe(0);
});
