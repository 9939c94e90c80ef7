/* eslint no-empty-pattern: ["error", { "allowObjectPatternsAsParameters": true }] -- Playwright reads fixture dependencies from the pattern. */
import { test as base, type BrowserContext, expect } from '@playwright/test';

import { type DevServer, startDevServer } from '@/test/devServer';

import { AppDriver } from './appDriver';
import { ServerApi } from './serverApi';

export { expect };

const SERVER_START_TIMEOUT_MS = 600_000;

interface TestFixtures {
  api: ServerApi;
  app: AppDriver;
  /** Another device, with its own storage and network. */
  secondApp: AppDriver;
}

export const test = base.extend<TestFixtures, { server: DevServer }>({
  // A server and database per worker: a notification pass advances the schedule of every user.
  server: [
    async ({}, provide, { parallelIndex }) => {
      const server = await startDevServer({
        purpose: `e2e${parallelIndex}`,
        env: { APP_PORT: process.env.PREVIEW_PORT! },
      });
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: SERVER_START_TIMEOUT_MS },
  ],

  baseURL: ({}, provide) => provide(getPreviewUrl()),

  api: ({ request, server }, provide) => provide(new ServerApi(request, server.url)),

  app: async ({ page, context, api }, provide) => {
    const violations = await recordViolations(context, api.url);
    await provide(new AppDriver(page, api));
    expect(violations).toEqual([]);
  },

  secondApp: async ({ browser, api }, provide) => {
    const context = await browser.newContext();
    const violations = await recordViolations(context, api.url);
    await provide(new AppDriver(await context.newPage(), api));
    await context.close();
    expect(violations).toEqual([]);
  },
});

function getPreviewUrl() {
  return `http://127.0.0.1:${process.env.PREVIEW_PORT}`;
}

/** Records page errors, and aborts and records each request to another origin that no test route answers. */
async function recordViolations(context: BrowserContext, serverUrl: string) {
  const violations: string[] = [];
  context.on('weberror', (webError) => violations.push(`page error: ${webError.error().stack}`));
  await context.route(
    ({ origin }) => origin !== serverUrl && origin !== getPreviewUrl(),
    (route) => {
      violations.push(`unexpected request: ${route.request().url()}`);
      return route.abort();
    },
  );
  return violations;
}
