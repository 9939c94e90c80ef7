import path from 'node:path';

import type { Locator, Page, Route } from '@playwright/test';

import { test as base, expect } from '../support/fixtures';
import type { Member } from '../support/serverApi';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const RENDER_POLL_INTERVAL_MS = 80;

export interface ScreenshotOptions {
  variantName: string;
  hasArtwork: boolean;
}

interface ScreenshotFixtures {
  /** Saves the screen as `name`, once `expectedElement` shows that it is in the intended state. */
  captureScreen(name: string, expectedElement: Locator): Promise<void>;
  /** Launches with one of the dev server's test logins, whose data a test must not change. */
  launchAsLogin(tier: 'free' | 'premium', path: string): Promise<void>;
}

/** Tests share each login's session, because the server sends an address at most 10 codes a day. */
const loginsByKey: Record<string, Member> = {};

export const test = base.extend<ScreenshotOptions & ScreenshotFixtures>({
  variantName: ['', { option: true }],
  hasArtwork: [true, { option: true }],

  app: async ({ app, context, hasArtwork }, provide) => {
    if (!hasArtwork) {
      for (const apiPath of ['/search', '/catalog/', '/imports']) {
        await app.network.interceptRequests(apiPath, removeImageUrls);
      }
    }
    await provide(app);
    // removeImageUrls can be in progress when the test ends.
    // Offline, the paused requests that unrouteAll releases cannot change a shared login.
    await context.setOffline(true);
    await context.unrouteAll({ behavior: 'ignoreErrors' });
  },

  captureScreen: ({ page, variantName }, provide) =>
    provide(async (name, expectedElement) => {
      await expect(expectedElement.first()).toBeVisible();
      await waitUntilRendered(page);
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, variantName, `${name}.png`),
        animations: 'disabled',
      });
    }),

  launchAsLogin: ({ app, api }, provide) =>
    provide(async (tier, launchPath) => {
      const member = (loginsByKey[`${api.url}/${tier}`] ??= await api.signIn(
        `${tier}@dueout.test`,
      ));
      await app.launch(launchPath, { member });
      await app.waitUntilStored('catalog', 'Neon Courier');
    }),
});

async function removeImageUrls(route: Route) {
  // route.fetch ignores context.setOffline.
  const frame = route.request().frame();
  if (!(await frame.evaluate(() => navigator.onLine))) return route.abort();

  const response = await route.fetch();
  const body = (await response.text()).replaceAll(/"(posterUrl|imageUrl)":/g, '"removedUrl":');
  await route.fulfill({ response, body });
}

/** Waits until the images in the viewport are loaded and the markup has stopped changing. */
export async function waitUntilRendered(page: Page) {
  let previousMarkup = '';

  async function isRendered() {
    const { markup, isLoading } = await page.evaluate(() => ({
      markup: document.body.innerHTML,
      isLoading: [...document.images].some((image) => {
        const { top, left, width } = image.getBoundingClientRect();
        return !image.complete && width > 0 && top < innerHeight && left < innerWidth;
      }),
    }));
    const isUnchanged = markup === previousMarkup;
    previousMarkup = isLoading ? '' : markup;
    return isUnchanged;
  }

  await expect.poll(isRendered, { intervals: [RENDER_POLL_INTERVAL_MS] }).toBe(true);
}

/** Scrolls each vertical list by `distance` pixels, or to its end. */
export async function scrollDown(page: Page, distance = 100_000) {
  await page.evaluate((scrollDistance) => {
    for (const element of document.querySelectorAll('div')) {
      if (getComputedStyle(element).overflowY === 'auto') element.scrollTop += scrollDistance;
    }
  }, distance);
  await waitUntilRendered(page);
}
