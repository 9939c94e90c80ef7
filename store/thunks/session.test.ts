import {
  buildAuthorization,
  createUniqueEmail,
  importMovies,
  requestEmailCode,
  serverClient,
} from '@/test/serverClient';
import {
  createDevice,
  createDevicePair,
  createMemberDevice,
  dispatchAndWait,
  fetchServerFollowedIds,
  followEntries,
  listFollowedIds,
  listSortedIds,
  restartDevice,
  signIn,
  waitUntilIdle,
} from '@/test/testDevice';

import { changePreferences } from './preferences';
import { deleteAllData, signInWithEmailCode, signOut } from './session';
import { accountEndpoints } from '../api/accountEndpoints';
import { selectRegion } from '../slices/preferencesSlice';
import { selectIsSessionExpired, selectIsSignedIn, selectUser } from '../slices/sessionSlice';
import { syncAccount } from '../sync/syncAccount';

let savedMovie, queuedMovie;

beforeAll(async () => {
  [savedMovie, queuedMovie] = await importMovies(2);
});

async function createDeviceWithQueuedFollow() {
  const device = await createMemberDevice();
  await followEntries(device, [savedMovie]);
  device.services.network.setMode('offline');
  await followEntries(device, [queuedMovie]);
  device.services.network.setMode('online');
  return device;
}

function readStoredText({ services }) {
  return [...services.storage.valuesByKey.values()].join();
}

async function fetchSyncStatus(sessionToken) {
  const options = { ...buildAuthorization(sessionToken), validateStatus: null };
  return (await serverClient.get('/sync', options)).status;
}

describe('sign-in', () => {
  it('accepts an email with spaces and capitals, and a code with a space', async () => {
    const phone = await createMemberDevice();
    const tablet = await createDevice();
    const code = await requestEmailCode(phone.email);
    const request = {
      email: ` ${phone.email.toUpperCase()} `,
      code: `${code.slice(0, 3)} ${code.slice(3)}`,
    };

    await dispatchAndWait(tablet, signInWithEmailCode(request));

    expect(selectUser(tablet.store.getState())).toEqual(selectUser(phone.store.getState()));
  });

  it("gives a new account the guest's preferences", async () => {
    const device = await createDevice();
    await dispatchAndWait(device, changePreferences({ region: 'GB' }));

    await signIn(device);

    expect(selectUser(device.store.getState()).region).toBe('GB');
  });

  it("keeps an existing account's preferences", async () => {
    const { email } = await createMemberDevice();
    const device = await createDevice();
    await dispatchAndWait(device, changePreferences({ region: 'GB' }));

    await signIn(device, email);

    expect(selectRegion(device.store.getState())).toBe('US');
  });

  it("rejects offline and keeps the guest's follows", async () => {
    const device = await createDevice({ networkMode: 'offline' });
    await followEntries(device, [savedMovie]);

    await expect(signIn(device, createUniqueEmail())).rejects.toEqual({ code: 'unreachable' });

    expect(listFollowedIds(device)).toEqual([savedMovie.id]);
  });

  it('is not ended by a late 401 for a request that had no token', async () => {
    const device = await createDevice();
    const heldResponse = device.services.network.holdNextResponse(/export/);
    device.store.dispatch(accountEndpoints.exportAccount.initiate());
    const deliverResponse = await heldResponse;
    await signIn(device);

    deliverResponse();
    await waitUntilIdle(device);

    expect(selectIsSignedIn(device.store.getState())).toBe(true);
  });
});

describe('a session that the server has ended', () => {
  let device;

  beforeEach(async () => {
    const member = await createDeviceWithQueuedFollow();
    const authorization = buildAuthorization(member.services.server.sessionToken);
    await serverClient.delete('/auth/session', authorization);
    device = { ...(await restartDevice(member)), email: member.email };
  });

  it('expires and keeps the local data', () => {
    expect(selectIsSessionExpired(device.store.getState())).toBe(true);
    expect(listFollowedIds(device)).toEqual(listSortedIds([savedMovie, queuedMovie]));
  });

  it('resumes with its queue for the same user', async () => {
    await signIn(device, device.email);

    expect(await fetchServerFollowedIds(device)).toEqual(listSortedIds([savedMovie, queuedMovie]));
  });

  it('passes no follow or preference to another user', async () => {
    await dispatchAndWait(device, changePreferences({ region: 'GB' }));

    await signIn(device);

    expect(await fetchServerFollowedIds(device)).toEqual([]);
    expect(listFollowedIds(device)).toEqual([]);
    expect(selectRegion(device.store.getState())).toBe('US');
  });
});

describe('sign-out', () => {
  it.each(['online', 'offline'] as const)(
    'clears the token, follows, queue, cache and schedule while %s',
    async (mode) => {
      const device = await createDeviceWithQueuedFollow();
      const { sessionToken } = device.services.server;
      device.services.network.setMode(mode);

      await dispatchAndWait(device, signOut());

      for (const text of [sessionToken, device.email, savedMovie.id, queuedMovie.id]) {
        expect(readStoredText(device)).not.toContain(text);
      }
      expect(await device.services.notificationScheduler.listScheduledIds()).toEqual([]);
    },
  );

  it('revokes the session on the server', async () => {
    const device = await createMemberDevice();
    const { sessionToken } = device.services.server;

    await dispatchAndWait(device, signOut());

    expect(await fetchSyncStatus(sessionToken)).toBe(401);
  });

  it('never replays the queue into the next account', async () => {
    const device = await createDeviceWithQueuedFollow();
    await dispatchAndWait(device, signOut());

    await signIn(device);

    expect(await fetchServerFollowedIds(device)).toEqual([]);
  });

  it('never replays the queue into the next account when storage kept the old state', async () => {
    const device = await createDeviceWithQueuedFollow();
    device.services.storage.unwritableKeyPattern = /^dueout/;
    await dispatchAndWait(device, signOut());
    await signIn(device);

    await restartDevice(device);

    expect(await fetchServerFollowedIds(device)).toEqual([]);
  });

  it("drops the previous account's late sync response", async () => {
    const [phone, tablet] = await createDevicePair();
    await followEntries(phone, [savedMovie]);
    const heldResponse = tablet.services.network.holdNextResponse(/GET \/sync/);
    tablet.store.dispatch(syncAccount());
    const deliverResponse = await heldResponse;
    await dispatchAndWait(tablet, signOut());
    const email = await signIn(tablet);
    tablet.services.network.setMode('offline');

    deliverResponse();
    await waitUntilIdle(tablet);

    expect(selectUser(tablet.store.getState()).email).toBe(email);
    expect(listFollowedIds(tablet)).toEqual([]);
  });
});

describe('deleting all data', () => {
  it("removes a member's account and local data", async () => {
    const device = await createDeviceWithQueuedFollow();

    await dispatchAndWait(device, deleteAllData());

    expect(readStoredText(device)).not.toContain(savedMovie.id);
    expect(listFollowedIds(await createMemberDevice({ email: device.email }))).toEqual([]);
  });

  it("removes a guest's local data, including a lookup in flight", async () => {
    const device = await createDevice();
    const heldResponse = device.services.network.holdNextResponse(/lookup/);
    await followEntries(device, [savedMovie]);
    const deliverResponse = await heldResponse;

    await dispatchAndWait(device, deleteAllData());
    deliverResponse();
    await waitUntilIdle(device);

    expect(readStoredText(device)).not.toContain(savedMovie.id);
  });

  it('removes the local data when a poll gets its 401 first', async () => {
    const device = await createDeviceWithQueuedFollow();
    const heldResponse = device.services.network.holdNextResponse(/DELETE \/account/);
    const deletion = dispatchAndWait(device, deleteAllData());
    const deliverResponse = await heldResponse;
    await dispatchAndWait(device, syncAccount());

    deliverResponse();
    await deletion;

    expect(readStoredText(device)).not.toContain(savedMovie.id);
  });

  it("rejects offline and keeps a member's session", async () => {
    const device = await createMemberDevice();
    device.services.network.setMode('offline');

    await expect(device.store.dispatch(deleteAllData())).rejects.toEqual({ code: 'unreachable' });

    expect(selectIsSignedIn(device.store.getState())).toBe(true);
  });
});

it('deletes exported files with the rest of the local data', async () => {
  const device = await createDevice();

  await dispatchAndWait(device, deleteAllData());

  expect(device.services.systemUi.deleteSharedFiles).toHaveBeenCalled();
});
