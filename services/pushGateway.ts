import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { DeviceRegistration } from '@/lib/api.gen';

import { getDeviceTimeZone } from './deviceLocale';
import { createReleaseChannel } from './notificationScheduler';
import type { ServerConnection } from './serverConnection';

export type NotificationPermission = 'undetermined' | 'granted' | 'denied';

export interface PushMessage {
  title: string;
  /** A deep link to Detail. */
  url: string;
}

export type PushHandler = (message: PushMessage) => void;

export interface PushGateway {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Resolves to null on a device without remote push. */
  getToken(): Promise<string | null>;
  /** Tells the server to send this session's notifications to `token`. */
  register(token: string): Promise<void>;
  /** Calls `handler` when a notification arrives in the foreground. Returns the unsubscribe function. */
  onReceive(handler: PushHandler): () => void;
  /** Calls `handler` on each tap, including the one that launched the app. Returns the unsubscribe function. */
  onOpen(handler: PushHandler): () => void;
}

export function createDevicePushGateway(server: ServerConnection): PushGateway {
  return {
    getPermission: async () => readPermission(await Notifications.getPermissionsAsync()),

    async requestPermission() {
      // Android shows the prompt only once a channel exists.
      await createReleaseChannel();
      return readPermission(await Notifications.requestPermissionsAsync());
    },

    // Dueout ships with no push vendor, so the device schedules its own notifications.
    getToken: () => Promise.resolve(null),

    async register(token) {
      const registration: DeviceRegistration = {
        token,
        platform: Platform.OS,
        timeZone: getDeviceTimeZone(),
      };
      await server.http.put('/device-token', registration, {
        validateStatus: (status) => status === 204,
      });
    },

    onReceive(handler) {
      // Without a notification handler, nothing shows in the foreground.
      Notifications.setNotificationHandler({
        handleNotification: () =>
          Promise.resolve({
            shouldShowBanner: true,
            shouldShowList: true,
            shouldPlaySound: false,
            shouldSetBadge: false,
          }),
      });
      const subscription = Notifications.addNotificationReceivedListener((notification) =>
        forwardMessage(notification, handler),
      );
      return () => subscription.remove();
    },

    onOpen(handler) {
      function handleResponse(response: Notifications.NotificationResponse) {
        Notifications.clearLastNotificationResponse();
        forwardMessage(response.notification, handler);
      }

      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}

function readPermission({
  granted,
  status,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  return status === Notifications.PermissionStatus.UNDETERMINED ? 'undetermined' : 'denied';
}

function forwardMessage(notification: Notifications.Notification, handler: PushHandler) {
  const { title, data } = notification.request.content;
  if (title && typeof data?.url === 'string') handler({ title, url: data.url });
}
