import { createUniqueId, importMovies, importTitle } from '@/test/serverClient';
import {
  applyFollowAction,
  createDevice,
  createDevicePair,
  createMemberDevice,
  createPremiumDevice,
  dispatchAndWait,
  fetchServerFollowedIds,
  followEntries,
  listFollowedIds,
  listSortedIds,
  reconnectDevice,
  restartDevice,
  setTier,
  signIn,
} from '@/test/testDevice';

import { selectRejectedEntries } from '../selectors/collection';
import { selectLiveFollow, selectUnsentChangeCount } from '../selectors/follows';
import { selectLastRejection } from '../slices/deviceSlice';
import { rejectedFollowDismissed } from '../slices/queueSlice';

let movies;

beforeAll(async () => {
  movies = await importMovies(15);
});

function listRejectedIds({ store }) {
  return listSortedIds(selectRejectedEntries(store.getState()).map(({ entry }) => entry));
}

describe('a merge of 7 guest follows into an account with 8', () => {
  let device;

  beforeEach(async () => {
    const phone = await createMemberDevice();
    await followEntries(phone, movies.slice(0, 8));
    device = await createDevice();
    await followEntries(device, movies.slice(8));
    await signIn(device, phone.email);
  });

  it('adds the 2 oldest', async () => {
    expect(await fetchServerFollowedIds(device)).toEqual(listSortedIds(movies.slice(0, 10)));
    expect(listFollowedIds(device)).toEqual(listSortedIds(movies.slice(0, 10)));
  });

  it('keeps the other 5 listed across a restart', async () => {
    const restarted = await restartDevice(device);

    expect(listRejectedIds(restarted)).toEqual(listSortedIds(movies.slice(10)));
  });

  it('adds the oldest listed follow when the user makes room', async () => {
    await applyFollowAction(device, 'unfollow', movies[0]);

    expect(await fetchServerFollowedIds(device)).toEqual(listSortedIds(movies.slice(1, 11)));
    expect(listRejectedIds(device)).toEqual(listSortedIds(movies.slice(11)));
  });

  it('adds every listed follow that was not dismissed after an upgrade', async () => {
    await dispatchAndWait(device, rejectedFollowDismissed(movies[14].id));

    await setTier(device, 'premium');

    expect(await fetchServerFollowedIds(device)).toEqual(listSortedIds(movies.slice(0, 14)));
    expect(listRejectedIds(device)).toEqual([]);
  });
});

describe('a merge', () => {
  it.each(['offline', 'lostResponse'] as const)(
    'that fails in mode %s is retried after a restart',
    async (mode) => {
      const device = await createDevice();
      await followEntries(device, movies.slice(0, 2));
      device.services.network.setMode(mode, /merge/);
      await signIn(device);

      const restarted = await restartDevice(device);

      expect(await fetchServerFollowedIds(restarted)).toEqual(listSortedIds(movies.slice(0, 2)));
      expect(selectUnsentChangeCount(restarted.store.getState())).toBe(0);
    },
  );

  it("leaves the account's follows as they are", async () => {
    const [hiddenMovie, activeMovie] = movies;
    const phone = await createPremiumDevice();
    await applyFollowAction(phone, 'hide', hiddenMovie);
    await followEntries(phone, [activeMovie]);
    const tablet = await createDevice();
    await followEntries(tablet, [hiddenMovie, activeMovie]);
    await applyFollowAction(tablet, 'unfollow', activeMovie);

    await signIn(tablet, phone.email);

    expect(tablet.store.getState().follows).toEqual(phone.store.getState().follows);
  });
});

describe('a follow queued while another device reached the limit', () => {
  let tablet;

  beforeEach(async () => {
    const devices = await createDevicePair();
    await followEntries(devices[0], movies.slice(0, 10));
    tablet = devices[1];
    tablet.services.network.setMode('offline');
    await followEntries(tablet, [movies[10]]);
  });

  it('is listed as rejected, with a notice', async () => {
    await reconnectDevice(tablet);

    expect(listFollowedIds(tablet)).toEqual(listSortedIds(movies.slice(0, 10)));
    expect(listRejectedIds(tablet)).toEqual([movies[10].id]);
    expect(selectLastRejection(tablet.store.getState())).toMatchObject({ cause: 'limit' });
  });

  it('is not listed when the user has unfollowed it since', async () => {
    await applyFollowAction(tablet, 'unfollow', movies[10]);

    await reconnectDevice(tablet);

    expect(listRejectedIds(tablet)).toEqual([]);
    expect(selectUnsentChangeCount(tablet.store.getState())).toBe(0);
  });
});

describe('a queue replayed after premium expired', () => {
  async function createExpiredOfflineDevice(followedMovies) {
    const device = await createPremiumDevice();
    await followEntries(device, followedMovies);
    device.services.network.setMode('offline');
    await setTier(device, 'free');
    return device;
  }

  it.each(['hide', 'complete', 'mute'] as const)('rolls back %s', async (action) => {
    const device = await createExpiredOfflineDevice([movies[0]]);
    await applyFollowAction(device, action, movies[0]);

    await reconnectDevice(device);

    const state = device.store.getState();
    expect(selectLiveFollow(state, movies[0].id)).toMatchObject({ state: 'active', notify: true });
    expect(selectLastRejection(state)).toMatchObject({ cause: 'premium' });
  });

  it('lists a follow over the limit that was also muted', async () => {
    const device = await createExpiredOfflineDevice(movies.slice(0, 10));
    await followEntries(device, [movies[10]]);
    await applyFollowAction(device, 'mute', movies[10]);

    await reconnectDevice(device);

    expect(listRejectedIds(device)).toEqual([movies[10].id]);
  });
});

it('replays an unfollow before the follow that needs its room', async () => {
  const device = await createMemberDevice();
  await followEntries(device, movies.slice(0, 10));
  device.services.network.setMode('offline');
  await applyFollowAction(device, 'unfollow', movies[0]);
  await followEntries(device, [movies[10]]);

  await reconnectDevice(device);

  expect(await fetchServerFollowedIds(device)).toEqual(listSortedIds(movies.slice(1, 11)));
  expect(selectLastRejection(device.store.getState())).toBeNull();
});

it('continues past a follow of a title that the catalog lacks', async () => {
  const device = await createMemberDevice();
  device.services.network.setMode('offline');
  await followEntries(device, [{ ...movies[0], id: createUniqueId() }, movies[0]]);

  await reconnectDevice(device);

  expect(await fetchServerFollowedIds(device)).toEqual([movies[0].id]);
  expect(selectLastRejection(device.store.getState())).toMatchObject({ cause: 'invalid' });
});

it('treats 404 for an unfollow as done', async () => {
  const movie = await importTitle();
  const device = await createMemberDevice();
  await followEntries(device, [movie]);
  device.services.network.setMode({ status: 404, data: { code: 'not_found' } }, /DELETE/);

  await applyFollowAction(device, 'unfollow', movie);

  expect(selectUnsentChangeCount(device.store.getState())).toBe(0);
  expect(selectLastRejection(device.store.getState())).toBeNull();
});
