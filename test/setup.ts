import { globalAgent } from 'node:http';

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

// The preset's version throws once the test file has ended, and Redux Toolkit can still request a frame.
globalThis.requestAnimationFrame = (callback) => setTimeout(() => callback(Date.now()), 0);

// Otherwise each test file's copy of axios adds its listeners to the same keep-alive sockets.
afterAll(() => globalAgent.destroy());
