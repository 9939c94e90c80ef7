import { setDeviceClockOffset } from '@/test/deviceClock';
import { importMovies, importTitle } from '@/test/serverClient';
import {
  applyFollowAction,
  createDevicePair,
  createMemberDevice,
  createPremiumDevice,
  dispatchAndWait,
  fetchServerFollowedIds,
  fetchServerFollows,
  followEntries,
  listFeedItemIds,
  listFollowedIds,
  listSortedIds,
  reconnectDevice,
  restartDevice,
  syncDevice,
  waitUntilIdle,
} from '@/test/testDevice';

import { syncAccount } from './syncAccount';
import { selectUnsentChangeCount } from '../selectors/follows';
import { selectPreferences } from '../slices/preferencesSlice';
import { readClock } from '../thunks/clock';
import { changePreferences } from '../thunks/preferences';

const HOUR_MS = 60 * 60_000;

describe('follows', () => {
  it("reach another device's feed after one sync", async () => {
    const movie = await importTitle();
    const [phone, tablet] = await createDevicePair();
    await followEntries(phone, [movie]);

    await syncDevice(tablet);

    expect(listFeedItemIds(tablet)).toEqual([movie.id]);
  });

  it('made offline survive a restart and reach the server', async () => {
    const movies = await importMovies(2);
    const device = await createMemberDevice();
    device.services.network.setMode('offline');
    await followEntries(device, movies);

    const restarted = await restartDevice(device);

    expect(await fetchServerFollowedIds(restarted)).toEqual(listSortedIds(movies));
    expect(selectUnsentChangeCount(restarted.store.getState())).toBe(0);
  });

  it('are stored once when a response is lost and the request is replayed', async () => {
    const device = await createMemberDevice();
    device.services.network.setMode('lostResponse');
    await followEntries(device, [await importTitle()]);
    const [expected] = await fetchServerFollows(device);

    await reconnectDevice(device);

    expect(await fetchServerFollows(device)).toEqual([expected]);
    expect(selectUnsentChangeCount(device.store.getState())).toBe(0);
  });

  it('can be unfollowed after the response with their id was lost', async () => {
    const movie = await importTitle();
    const device = await createMemberDevice();
    device.services.network.setMode('lostResponse');
    await followEntries(device, [movie]);
    await applyFollowAction(device, 'unfollow', movie);

    await reconnectDevice(device);

    expect(await fetchServerFollowedIds(device)).toEqual([]);
  });

  it('made during a sync are sent after it', async () => {
    const movie = await importTitle();
    const device = await createMemberDevice();
    const heldResponse = device.services.network.holdNextResponse(/GET \/sync/);
    device.store.dispatch(syncAccount());
    const deliverResponse = await heldResponse;
    await followEntries(device, [movie]);

    deliverResponse();
    await waitUntilIdle(device);

    expect(await fetchServerFollowedIds(device)).toEqual([movie.id]);
  });
});

describe.each([
  ['correct', 0],
  ['a year ahead', 365 * 24 * HOUR_MS],
  ['an hour behind', -HOUR_MS],
])('a conflict with an offline tablet whose clock is %s', (_, clockOffsetMs) => {
  let movie, phone, tablet;

  beforeEach(async () => {
    movie = await importTitle();
    phone = await createMemberDevice();
    setDeviceClockOffset(clockOffsetMs);
    tablet = await createMemberDevice({ email: phone.email });
    tablet.services.network.setMode('offline');
    phone.services.network.setMode('offline');
  });

  async function applyPastAction(device, action, ageMinutes) {
    setDeviceClockOffset((device === tablet ? clockOffsetMs : 0) - ageMinutes * 60_000);
    await applyFollowAction(device, action, movie);
  }

  async function reconnectDevices() {
    for (const device of [phone, tablet, phone]) await reconnectDevice(device);
  }

  it("ends unfollowed when the phone's unfollow is later than the tablet's follow", async () => {
    await applyPastAction(phone, 'follow', 30);
    await applyPastAction(tablet, 'follow', 20);
    await applyPastAction(phone, 'unfollow', 10);

    await reconnectDevices();

    expect([phone, tablet].map(listFollowedIds)).toEqual([[], []]);
  });

  it("ends followed when the tablet's follow is later than the phone's unfollow", async () => {
    await applyPastAction(phone, 'follow', 30);
    await applyPastAction(phone, 'unfollow', 20);
    await applyPastAction(tablet, 'follow', 10);

    await reconnectDevices();

    expect([phone, tablet].map(listFollowedIds)).toEqual([[movie.id], [movie.id]]);
  });
});

describe('preferences', () => {
  it('reach another device, including hour 0 and an empty list', async () => {
    const [phone, tablet] = await createDevicePair();
    const expected = { region: 'GB', notifyHourLocal: 0, notifyTypes: [] };
    await dispatchAndWait(phone, changePreferences(expected));

    await syncDevice(tablet);

    expect(selectPreferences(tablet.store.getState())).toMatchObject(expected);
  });

  it('changed offline give way to a later change on another device', async () => {
    const [phone, tablet] = await createDevicePair();
    tablet.services.network.setMode('offline');
    setDeviceClockOffset(-HOUR_MS);
    await dispatchAndWait(tablet, changePreferences({ region: 'DE' }));
    setDeviceClockOffset(0);
    await dispatchAndWait(phone, changePreferences({ region: 'GB' }));

    await reconnectDevice(tablet);

    expect(selectPreferences(tablet.store.getState()).region).toBe('GB');
  });

  it('keep a change made while the previous one is in flight', async () => {
    const device = await createMemberDevice();
    const heldResponse = device.services.network.holdNextResponse(/PUT \/preferences/);
    device.store.dispatch(changePreferences({ notifyHourLocal: 7 }));
    const deliverResponse = await heldResponse;
    device.store.dispatch(changePreferences({ notifyHourLocal: 8 }));

    deliverResponse();
    await syncDevice(device);

    expect(device.store.getState().preferences).toMatchObject({
      values: { notifyHourLocal: 8 },
      isUnsent: false,
    });
  });
});

it('asks for the wishlist sync of a premium member once a day', async () => {
  const device = await createPremiumDevice();
  await syncDevice(device);
  setDeviceClockOffset(25 * HOUR_MS);
  device.store.dispatch(readClock());

  await syncDevice(device);

  const { requests } = device.services.network;
  expect(requests.filter((request) => request === 'POST /wishlist/sync')).toHaveLength(2);
});
