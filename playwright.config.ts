import { execSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

import type { ScreenshotOptions } from './e2e/screenshots/fixtures';

const phone = { viewport: { width: 390, height: 844 }, deviceScaleFactor: 2 };
const smallPhone = { viewport: { width: 320, height: 568 }, deviceScaleFactor: 2 };

const screenshotVariants = {
  'phone-light': { ...phone, colorScheme: 'light' },
  'phone-dark': { ...phone, colorScheme: 'dark' },
  'small-light': { ...smallPhone, colorScheme: 'light' },
  'small-dark': { ...smallPhone, colorScheme: 'dark' },
  'tablet-landscape-light': { viewport: { width: 1180, height: 820 }, colorScheme: 'light' },
  'tablet-portrait-dark': { viewport: { width: 820, height: 1180 }, colorScheme: 'dark' },
  'no-artwork-light': { ...phone, colorScheme: 'light', hasArtwork: false },
  'no-artwork-dark': { ...phone, colorScheme: 'dark', hasArtwork: false },
} as const;

/** The zone in which the hour is now 12. Etc/GMT+N is N hours behind UTC. */
function findNoonTimeZone() {
  const hoursBehindUtc = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}

function findChromium() {
  const command = 'command -v chromium || command -v chromium-browser || command -v google-chrome';
  try {
    return execSync(command, { encoding: 'utf8' }).trim();
  } catch {
    throw new Error('Chromium is not on PATH: set CHROMIUM_PATH to its executable');
  }
}

// Tests, servers and browsers share one zone, in which a run crosses neither midnight nor the
// notification hour. Workers load this file again, and inherit the first choice.
process.env.TZ = process.env.E2E_TIME_ZONE ??= findNoonTimeZone();

export default defineConfig<ScreenshotOptions>({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: 0,
  timeout: 60_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: phone.viewport,
    hasTouch: true,
    locale: 'en-US',
    timezoneId: process.env.TZ,
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
      // On a machine without a GPU, Chromium would emulate one, which is slower than software rendering.
      args: ['--disable-gpu'],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: '**/e2e/screenshots/**' },
    ...Object.entries(screenshotVariants).map(([variantName, options]) => ({
      name: `screenshots-${variantName}`,
      testDir: 'e2e/screenshots',
      use: { ...options, variantName, contextOptions: { reducedMotion: 'reduce' as const } },
    })),
  ],
  // Playwright stores the matched port in PREVIEW_PORT. Set it to reuse a preview that is running.
  webServer: process.env.PREVIEW_PORT
    ? undefined
    : {
        cwd: 'dev',
        command:
          'npx expo export --platform web && npx serve dist --single --listen tcp://127.0.0.1:0 ' +
          '--no-clipboard --no-compression --no-request-logging',
        env: {
          EXPO_OFFLINE: '1',
          EXPO_NO_TELEMETRY: '1',
          EXPO_UNSTABLE_HEADLESS: '1',
          NO_UPDATE_CHECK: '1',
        },
        wait: { stdout: /http:\/\/[\w.]+:(?<preview_port>\d+)/ },
        timeout: 600_000,
      },
});
