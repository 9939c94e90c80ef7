import type { AppServices } from '@/services/appServices';
import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';

import { createDevServices, getServerUrl, loadPushToken, relayPushMessages } from './devServices';

/** On a phone, the dev server's pushes arrive as immediate local notifications. */
export function createPhoneServices(): AppServices {
  const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
  const services = createDevServices(getServerUrl(host));
  relayPushMessages(services.server, ({ title, url }) => {
    void Notifications.scheduleNotificationAsync({
      content: { title, data: { url } },
      trigger: null,
    });
  });
  return { ...services, pushGateway: { ...services.pushGateway, getToken: loadPushToken } };
}
