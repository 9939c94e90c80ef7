import { setTimeZone } from '@/test/deviceClock';
import { buildAuthorization, createUniqueId, importTitle, serverClient } from '@/test/serverClient';
import {
  createDevice,
  createMemberDevice,
  dispatchAndWait,
  fetchServerFollowedIds,
  followEntries,
  reconnectDevice,
  restartDevice,
  signIn,
  syncDevice,
} from '@/test/testDevice';

import { refreshDeviceState } from '../thunks/lifecycle';

let device, pushToken;

beforeEach(async () => {
  setTimeZone('Europe/London');
  pushToken = createUniqueId('push');
  device = await createDevice({ pushToken });
  await followEntries(device, [await importTitle()]);
});

function listActiveChannels({ store, services }) {
  return [
    ...(services.notificationScheduler.pendingById.size > 0 ? ['local'] : []),
    ...(store.getState().session.isRemotePushActive ? ['remote'] : []),
  ];
}

it('uses only the local channel for a guest with a push token', () => {
  expect(listActiveChannels(device)).toEqual(['local']);
});

it('switches to the remote channel on sign-in', async () => {
  await signIn(device);

  expect(listActiveChannels(device)).toEqual(['remote']);
});

it('registers nothing while the permission is denied', async () => {
  const { services } = await createMemberDevice({ pushToken, permission: 'denied' });

  expect(services.pushGateway.registeredTokens).toEqual([]);
});

describe('a failed registration', () => {
  beforeEach(async () => {
    device.services.network.setMode('offline', /device-token/);
    await signIn(device);
  });

  it('keeps the local channel and does not block the sync', async () => {
    expect(listActiveChannels(device)).toEqual(['local']);
    expect(await fetchServerFollowedIds(device)).toHaveLength(1);
    expect(device.store.getState().follows.cursor).toBeDefined();
  });

  it('is retried by the next sync', async () => {
    await reconnectDevice(device);

    expect(listActiveChannels(device)).toEqual(['remote']);
  });
});

describe('a registered device', () => {
  beforeEach(() => signIn(device));

  it('does not register again after a restart', async () => {
    const { services } = await restartDevice(device);

    expect(services.pushGateway.registeredTokens).toEqual([]);
  });

  it('registers a changed token', async () => {
    const nextToken = createUniqueId('push');

    const { services } = await restartDevice(device, { pushToken: nextToken });

    expect(services.pushGateway.registeredTokens).toEqual([nextToken]);
  });

  it('registers again in a new time zone', async () => {
    setTimeZone('Asia/Tokyo');

    await dispatchAndWait(device, refreshDeviceState());

    expect(device.services.pushGateway.registeredTokens).toEqual([pushToken, pushToken]);
  });

  it('uses no channel after the permission is withdrawn', async () => {
    device.services.pushGateway.setPermission('denied');

    await dispatchAndWait(device, refreshDeviceState());

    expect(listActiveChannels(device)).toEqual([]);
  });

  it('returns to the local channel when its token moves to another account', async () => {
    await createMemberDevice({ pushToken, permission: 'granted' });

    await syncDevice(device);

    expect(listActiveChannels(device)).toEqual(['local']);
  });

  it('returns to the local channel when its session ends', async () => {
    const { sessionToken } = device.services.server;
    await serverClient.delete('/auth/session', buildAuthorization(sessionToken));

    await syncDevice(device);

    expect(listActiveChannels(device)).toEqual(['local']);
  });
});
