import { createFakeBilling } from '@/dev/fakes/billing';
import { createFakeMusicLibrary } from '@/dev/fakes/musicLibrary';
import { FakeNotificationScheduler } from '@/dev/fakes/notificationScheduler';
import { FakePushGateway } from '@/dev/fakes/pushGateway';
import { createFakeSessionTokenStorage } from '@/dev/fakes/sessionTokenStorage';
import type { BillingResult } from '@/services/billing';
import { getDeviceTimeZone } from '@/services/deviceLocale';
import type { NotificationPermission } from '@/services/pushGateway';
import { createServerConnection } from '@/services/serverConnection';

import { MemoryStorage } from './memoryStorage';
import { serverUrl } from './serverClient';
import { type NetworkMode, TestNetwork } from './testNetwork';

export interface TestServiceOptions {
  serverUrl?: string;
  networkMode?: NetworkMode;
  storage?: MemoryStorage;
  /** `undetermined` by default, which a request turns into `granted`. */
  permission?: NotificationPermission;
  /** Without one, the device uses the local schedule. */
  pushToken?: string;
  purchaseResult?: BillingResult;
  isMusicLibraryAllowed?: boolean;
}

export type TestServices = ReturnType<typeof createTestServices>;

/** AppServices on fakes and the shared dev server, plus the `network` between them. */
export function createTestServices(options: TestServiceOptions = {}) {
  const { storage = new MemoryStorage() } = options;
  const server = createServerConnection(options.serverUrl ?? serverUrl);
  const network = new TestNetwork(server.http);
  network.setMode(options.networkMode ?? 'online');

  return {
    backgroundRefresh: { registerTask: jest.fn() },
    billing: createFakeBilling(server, async () => options.purchaseResult ?? 'success'),
    musicLibrary: createFakeMusicLibrary(async () => options.isMusicLibraryAllowed ?? true),
    network,
    notificationScheduler: new FakeNotificationScheduler(),
    pushGateway: new FakePushGateway({
      permission: options.permission ?? 'undetermined',
      getToken: async () => options.pushToken ?? null,
      async register(token) {
        const timeZone = getDeviceTimeZone();
        await server.http.put('/device-token', { token, platform: 'test', timeZone });
      },
    }),
    reloadApp: jest.fn(async () => {}),
    server,
    sessionTokenStorage: createFakeSessionTokenStorage(storage),
    storage,
    systemUi: {
      openAppSettings: jest.fn(async () => {}),
      setColorScheme: jest.fn(),
      deleteSharedFiles: jest.fn(),
      shareText: jest.fn(async (_text: string) => {}),
      shareJsonFile: jest.fn(async (_fileName: string, _content: string) => {}),
    },
  };
}
