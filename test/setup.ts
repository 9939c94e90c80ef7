import { globalAgent } from 'node:http';
import { setTimeout as delay } from 'node:timers/promises';

import '@/locales/i18n';

jest.mock('expo-localization', () => ({
  getLocales: jest.fn(() => [{ languageTag: 'en-US', regionCode: 'US' }]),
  getCalendars: jest.fn(() => [
    {
      timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
      firstWeekday: 1,
      uses24hourClock: false,
    },
  ]),
}));

// Redux Toolkit notifies subscribers in an animation frame, which must not outlive the test environment.
afterAll(() => delay(10));

// Otherwise each test file's copy of axios adds its listeners to the same keep-alive sockets.
afterAll(() => globalAgent.destroy());
