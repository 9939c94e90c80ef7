import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';

import type { BackgroundRefresh } from './backgroundRefresh';
import type { Billing } from './billing';
import type { MusicLibrary } from './musicLibrary/types';
import type { NotificationScheduler } from './notificationScheduler';
import type { PushGateway } from './pushGateway';
import type { ServerConnection } from './serverConnection';
import type { SessionTokenStorage } from './sessionTokenStorage';
import type { SystemUi } from './systemUi';

export type KeyValueStorage = Pick<
  AsyncStorageStatic,
  'getAllKeys' | 'multiGet' | 'multiSet' | 'multiRemove'
>;

/** Everything outside the app's own code. The entry point supplies the implementations. */
export interface AppServices {
  backgroundRefresh: BackgroundRefresh;
  billing: Billing;
  musicLibrary: MusicLibrary;
  notificationScheduler: NotificationScheduler;
  pushGateway: PushGateway;
  /** Restarts the JavaScript engine. */
  reloadApp(): Promise<void>;
  server: ServerConnection;
  sessionTokenStorage: SessionTokenStorage;
  storage: KeyValueStorage;
  systemUi: SystemUi;
}
