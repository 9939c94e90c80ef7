import * as Notifications from 'expo-notifications';

import { createUniqueId } from '@/test/serverClient';
import { createMemberDevice, syncDevice } from '@/test/testDevice';
import { createTestServices } from '@/test/testServices';

import { createDevicePushGateway } from './pushGateway';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  PermissionStatus: { UNDETERMINED: 'undetermined' },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const notifications = jest.mocked(Notifications);
const gateway = createDevicePushGateway(createTestServices().server);
const message = { title: 'Out today: Dune', url: 'dueout://title/film%3A1' };

function buildNotification(data: object = { url: message.url }) {
  return { request: { content: { title: message.title, data } } };
}

beforeEach(() => jest.clearAllMocks());

it.each([
  ['granted', true],
  ['denied', false],
  ['undetermined', false],
])('reads the permission %s', async (status, granted) => {
  notifications.getPermissionsAsync.mockResolvedValue({ status, granted });

  expect(await gateway.getPermission()).toBe(status);
});

it('creates the Android channel before it requests the permission', async () => {
  notifications.requestPermissionsAsync.mockImplementation(async () => ({
    granted: notifications.setNotificationChannelAsync.mock.calls.length > 0,
  }));

  expect(await gateway.requestPermission()).toBe('granted');
});

it('reports the tap that launched the app to the first handler only', () => {
  notifications.getLastNotificationResponse.mockReturnValue({ notification: buildNotification() });
  notifications.clearLastNotificationResponse.mockImplementation(() =>
    notifications.getLastNotificationResponse.mockReturnValue(null),
  );
  const handler = jest.fn();

  gateway.onOpen(handler);
  gateway.onOpen(handler);

  expect(handler.mock.calls).toEqual([[message]]);
});

it.each([
  ['reports a tap while the app runs', buildNotification(), [[message]]],
  ['ignores a tap on a notification without a link', buildNotification({}), []],
])('%s', (_, notification, expectedCalls) => {
  const handler = jest.fn();
  gateway.onOpen(handler);
  const [listener] = notifications.addNotificationResponseReceivedListener.mock.lastCall;

  listener({ notification });

  expect(handler.mock.calls).toEqual(expectedCalls);
});

it('shows and reports a notification that arrives in the foreground', async () => {
  const handler = jest.fn();
  gateway.onReceive(handler);
  const [listener] = notifications.addNotificationReceivedListener.mock.lastCall;
  const [{ handleNotification }] = notifications.setNotificationHandler.mock.lastCall;

  listener(buildNotification());

  expect(handler).toHaveBeenCalledWith(message);
  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
});

it('registers a token with the server', async () => {
  const device = await createMemberDevice();

  await createDevicePushGateway(device.services.server).register(createUniqueId('push'));

  await syncDevice(device);
  expect(device.store.getState().session.isRemotePushActive).toBe(true);
});

it("does not take a captive portal's 200 as a registration", async () => {
  const { server } = createTestServices({ networkMode: { status: 200, data: '<html></html>' } });

  await expect(createDevicePushGateway(server).register('token')).rejects.toThrow('status 200');
});
