import type { AppServices } from '@/services/appServices';
import type { PushMessage } from '@/services/pushGateway';

import { createDevServices, getServerUrl, loadPushToken, relayPushMessages } from '../devServices';
import { createBrowserSystemUi } from './browserSystemUi';
import { readPreviewOption, writePreviewOption } from './previewOptions';
import { FakeNotificationScheduler } from '../fakes/notificationScheduler';
import { FakePushGateway } from '../fakes/pushGateway';
import { createFakeSessionTokenStorage } from '../fakes/sessionTokenStorage';
import { showBanner } from '../overlay/overlayState';

const SCHEDULER_INTERVAL_MS = 1_000;

/** Replaces the services that need a phone. */
export function createBrowserServices(): AppServices {
  const services = createDevServices(
    readPreviewOption('serverUrl') || getServerUrl(location.hostname),
  );
  const notificationScheduler = new FakeNotificationScheduler();
  const pushGateway = createPushGateway(services);

  function deliverMessage({ title, url }: PushMessage) {
    pushGateway.receiveMessage({ title, url });
    showBanner({
      source: 'Dueout',
      text: title,
      onPress: () => pushGateway.openMessage({ title, url }),
    });
  }

  relayPushMessages(services.server, deliverMessage);
  setInterval(
    () => notificationScheduler.takeDueNotifications(Date.now()).forEach(deliverMessage),
    SCHEDULER_INTERVAL_MS,
  );

  // For the browser console and the end-to-end tests.
  Object.assign(window, { dueoutDev: { pushGateway, notificationScheduler } });

  return {
    ...services,
    backgroundRefresh: { registerTask: () => undefined },
    billing:
      readPreviewOption('offer') === 'none'
        ? { ...services.billing, getOffer: () => Promise.resolve(null) }
        : services.billing,
    musicLibrary: {
      ...services.musicLibrary,
      isAvailable: readPreviewOption('musicLibrary') !== 'unavailable',
    },
    notificationScheduler,
    pushGateway,
    sessionTokenStorage: createFakeSessionTokenStorage(services.storage),
    systemUi: createBrowserSystemUi(pushGateway),
  };
}

function createPushGateway(services: AppServices): FakePushGateway {
  const savedPermission = readPreviewOption('notifications');
  const pushGateway = new FakePushGateway({
    permission:
      savedPermission === 'granted' || savedPermission === 'denied'
        ? savedPermission
        : 'undetermined',
    onPermissionChange: (permission) => writePreviewOption('notifications', permission),
    getToken: async () =>
      readPreviewOption('remotePush') === 'off' ? null : await loadPushToken(),
    register: (token) => services.pushGateway.register(token),
  });

  const launchUrl = new URLSearchParams(location.search).get('launchNotification');
  if (launchUrl) pushGateway.openMessage({ title: '', url: launchUrl });
  return pushGateway;
}
