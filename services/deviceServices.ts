import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';

import type { AppServices } from './appServices';
import { deviceBackgroundRefresh } from './backgroundRefresh';
import { createServerBilling } from './billing';
import type { MusicLibrary } from './musicLibrary/types';
import { deviceNotificationScheduler } from './notificationScheduler';
import { createDevicePushGateway } from './pushGateway';
import { createServerConnection } from './serverConnection';
import { secureSessionTokenStorage } from './sessionTokenStorage';
import { deviceSystemUi } from './systemUi';

/** `musicLibrary` is a parameter because importing its native module throws in a build that lacks it. */
export function createDeviceServices(serverUrl: string, musicLibrary: MusicLibrary): AppServices {
  const server = createServerConnection(serverUrl);
  return {
    backgroundRefresh: deviceBackgroundRefresh,
    billing: createServerBilling(server),
    musicLibrary,
    notificationScheduler: deviceNotificationScheduler,
    pushGateway: createDevicePushGateway(server),
    reloadApp: () => reloadAppAsync(),
    server,
    sessionTokenStorage: secureSessionTokenStorage,
    storage: AsyncStorage,
    systemUi: deviceSystemUi,
  };
}
