import { getLocales } from 'expo-localization';

import { MemoryStorage } from '@/test/memoryStorage';
import { importMovies, importTitle } from '@/test/serverClient';
import {
  createDevice,
  createMemberDevice,
  dispatchAndWait,
  fetchServerFollowedIds,
  followEntries,
  listFeedItemIds,
  listFollowedIds,
  listSortedIds,
  restartDevice,
  signIn,
} from '@/test/testDevice';

import { shareDataExport } from './dataExport';
import { refreshDeviceState } from './lifecycle';
import { restoreState, saveState } from './storage';
import { selectHasStorageError, selectLaunchStatus } from '../slices/deviceSlice';
import { selectRegion } from '../slices/preferencesSlice';
import { selectIsCorruptionNoticeVisible } from '../slices/recoverySlice';

let movies;

beforeAll(async () => {
  movies = await importMovies(2);
});

/** movies[0] is on the server, and movies[1] is in the queue. */
async function createOfflineMemberDevice() {
  const device = await createMemberDevice();
  await followEntries(device, [movies[0]]);
  device.services.network.setMode('offline');
  await followEntries(device, [movies[1]]);
  return device;
}

function truncateStoredSlice({ services: { storage } }, sliceName) {
  const key = `dueout/${sliceName}/0`;
  storage.valuesByKey.set(key, storage.valuesByKey.get(key).slice(0, -5));
  return storage.valuesByKey.get(key);
}

describe('a first launch', () => {
  it.each([
    ['GB', 'GB'],
    ['419', 'US'],
    [null, 'US'],
  ])('with locale region %s starts in region %s', async (regionCode, expected) => {
    jest.mocked(getLocales).mockReturnValueOnce([{ regionCode }]);

    const { store } = await createDevice();

    expect(selectRegion(store.getState())).toBe(expected);
  });

  it('ignores a token that an earlier installation left', async () => {
    const storage = new MemoryStorage(new Map([['dev/sessionToken', 'old-token']]));

    const { services } = await createDevice({ storage });

    expect(services.server.sessionToken).toBeNull();
  });
});

describe('corrupt storage', () => {
  it('discards the cache without a notice and sends the queue', async () => {
    const device = await createOfflineMemberDevice();
    truncateStoredSlice(device, 'catalog');

    const restarted = await restartDevice(device);

    expect(await fetchServerFollowedIds(restarted)).toEqual(listSortedIds(movies));
    expect(listFeedItemIds(restarted)).toEqual(listSortedIds(movies));
    expect(selectIsCorruptionNoticeVisible(restarted.store.getState())).toBe(false);
  });

  it("reloads a member's follows from the server", async () => {
    const device = await createOfflineMemberDevice();
    truncateStoredSlice(device, 'follows');

    const restarted = await restartDevice(device);

    expect(listFollowedIds(restarted)).toEqual(listSortedIds(movies));
  });

  it.each(['queue', 'follows'])('keeps the text of %s and a notice', async (sliceName) => {
    const device = await createOfflineMemberDevice();
    const text = truncateStoredSlice(device, sliceName);

    const { store } = await restartDevice(await restartDevice(device));

    expect(store.getState().recovery.corruptValues).toEqual([{ sliceName, text }]);
    expect(selectIsCorruptionNoticeVisible(store.getState())).toBe(true);
  });

  it("puts the text of a guest's follows in the export", async () => {
    const device = await createDevice();
    await followEntries(device, movies);
    const text = truncateStoredSlice(device, 'follows');
    const restarted = await restartDevice(device);

    await dispatchAndWait(restarted, shareDataExport());

    const [, content] = restarted.services.systemUi.shareJsonFile.mock.lastCall;
    expect(JSON.parse(content).corruptValues).toEqual([{ sliceName: 'follows', text }]);
  });

  it.each([
    'null',
    '{"version":1,"state":{}}',
    '{"version":1,"state":{"unmergedFollows":[],"changes":null,"rejectedFollows":[]}}',
    '{"version":2,"state":{"unmergedFollows":[],"changes":[],"rejectedFollows":[]}}',
  ])('does not load the queue value %s', async (text) => {
    const storage = new MemoryStorage(new Map([['dueout/queue/0', text]]));

    const { store } = await createDevice({ storage });

    expect(store.getState().recovery.corruptValues).toEqual([{ sliceName: 'queue', text }]);
  });

  it("does not pass a member's data as a guest's when the session is corrupt", async () => {
    const device = await createOfflineMemberDevice();
    truncateStoredSlice(device, 'session');

    const restarted = await restartDevice(device);

    const { corruptValues } = restarted.store.getState().recovery;
    expect(corruptValues.map((value) => value.sliceName)).toEqual(['follows', 'queue', 'session']);
    expect(listFollowedIds(restarted)).toEqual([]);
  });

  it("keeps a guest's follows when the session is corrupt", async () => {
    const device = await createDevice();
    await followEntries(device, movies);
    truncateStoredSlice(device, 'session');

    const restarted = await restartDevice(device);

    expect(listFollowedIds(restarted)).toEqual(listSortedIds(movies));
  });
});

describe('unreadable storage', () => {
  async function restartWithUnreadableKey(pattern) {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    const device = await createOfflineMemberDevice();
    const storage = new MemoryStorage(device.services.storage.valuesByKey);
    storage.unreadableKeyPattern = pattern;
    return restartDevice(device, { storage, networkMode: 'offline' });
  }

  it('launches without an unreadable cache', async () => {
    const device = await restartWithUnreadableKey(/catalog/);

    expect(listFollowedIds(device)).toEqual(listSortedIds(movies));
  });

  it.each([/queue/, /sessionToken/])('fails the launch for %s and writes nothing', async (key) => {
    const device = await restartWithUnreadableKey(key);

    await dispatchAndWait(device, saveState());

    expect(selectLaunchStatus(device.store.getState())).toBe('failed');
    expect(device.services.storage.writeCount).toBe(0);
  });

  it('restores everything on a retry that can read', async () => {
    const device = await restartWithUnreadableKey(/queue/);
    device.services.storage.unreadableKeyPattern = undefined;

    await dispatchAndWait(device, restoreState());

    expect(listFollowedIds(device)).toEqual(listSortedIds(movies));
  });
});

describe('full storage', () => {
  it('evicts the cache to save a follow', async () => {
    const cachedMovie = await importTitle({ overview: 'A long overview. '.repeat(100) });
    const device = await createDevice();
    await followEntries(device, [cachedMovie]);
    device.services.storage.capacityBytes = device.services.storage.getSizeBytes();

    await followEntries(device, [movies[0]]);

    expect(selectHasStorageError(device.store.getState())).toBe(false);
    expect(listFollowedIds(await restartDevice(device))).toContain(movies[0].id);
  });

  describe('with no room for a follow', () => {
    let device;

    beforeEach(async () => {
      device = await createDevice();
      device.services.storage.unwritableKeyPattern = /^dueout/;
      await followEntries(device, [movies[0]]);
    });

    it('reports the error', () => {
      expect(selectHasStorageError(device.store.getState())).toBe(true);
    });

    it('saves the follow when the app returns with room', async () => {
      device.services.storage.unwritableKeyPattern = undefined;

      await dispatchAndWait(device, refreshDeviceState());

      expect(selectHasStorageError(device.store.getState())).toBe(false);
      expect(listFollowedIds(await restartDevice(device))).toEqual([movies[0].id]);
    });

    it('can still save the follow to an account', async () => {
      await signIn(device);

      expect(await fetchServerFollowedIds(device)).toEqual([movies[0].id]);
    });
  });
});
