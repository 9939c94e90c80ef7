import type { EmailCodeRequest } from '@/lib/api.gen';
import type { AppServices } from '@/services/appServices';
import { createDeviceServices } from '@/services/deviceServices';
import type { PushMessage } from '@/services/pushGateway';
import type { ServerConnection } from '@/services/serverConnection';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { nanoid } from '@reduxjs/toolkit';

import { createFakeBilling } from './fakes/billing';
import { createFakeMusicLibrary } from './fakes/musicLibrary';
import { hideBanner, promptChoice, showBanner } from './overlay/overlayState';

const DEV_SERVER_PORT = 8080;
const PUSH_TOKEN_KEY = 'dev/pushToken';
const PUSH_POLL_INTERVAL_MS = 2_000;

/** `host` serves the app's bundle, and by default also runs the dev server. */
export function getServerUrl(host: string): string {
  return process.env.EXPO_PUBLIC_SERVER_URL ?? `http://${host}:${DEV_SERVER_PORT}`;
}

/** The production services with the fakes that phone and browser share. */
export function createDevServices(serverUrl: string): AppServices {
  const musicLibrary = createFakeMusicLibrary(() =>
    promptChoice('Test music library: allow access?', { Allow: true, "Don't allow": false }),
  );
  const services = createDeviceServices(serverUrl, musicLibrary);
  const billing = createFakeBilling(services.server, () =>
    promptChoice('Test store: choose the result', {
      Success: 'success',
      Cancel: 'cancelled',
      Failure: 'failed',
      Expired: 'expired',
    } as const),
  );
  showSignInCodes(services.server);
  return { ...services, billing };
}

/** A random token that lasts as long as the installation. */
export async function loadPushToken(): Promise<string> {
  const token = (await AsyncStorage.getItem(PUSH_TOKEN_KEY)) ?? `dev-${nanoid()}`;
  await AsyncStorage.setItem(PUSH_TOKEN_KEY, token);
  return token;
}

/** Passes `deliverMessage` each message that the dev server's sender records for this device. */
export function relayPushMessages(
  server: ServerConnection,
  deliverMessage: (message: PushMessage) => void,
): void {
  async function takeMessages() {
    const { data } = await server.http.post<{ messages: PushMessage[] }>(
      '/dev/push-messages/take',
      { token: await loadPushToken() },
    );
    data.messages.forEach(deliverMessage);
  }

  setInterval(() => {
    // A failure means that the device is offline, and the messages wait on the server.
    if (server.sessionToken) takeMessages().catch(() => undefined);
  }, PUSH_POLL_INTERVAL_MS);
}

/** Shows each sign-in code that the dev server would have emailed. */
function showSignInCodes({ http }: ServerConnection) {
  async function showCode(params: EmailCodeRequest) {
    const { data } = await http.get<{ code: string }>('/dev/email-code', { params });
    showBanner({ source: 'Test mail', text: `Your Dueout code is ${data.code}` });
  }

  http.interceptors.response.use((response) => {
    // A production server has no /dev routes, and sends real mail.
    if (response.config.url === '/auth/email/code') {
      showCode(JSON.parse(String(response.config.data)) as EmailCodeRequest).catch(() => undefined);
    }
    if (response.config.url === '/auth/email/session') hideBanner();
    return response;
  });
}
