import { expect, test } from './support/fixtures';
import { getDetailPath, TEN_MOVIES } from './support/sampleCatalog';

test('after a restart without the server, every screen shows saved data', async ({ app, page }) => {
  await app.launch('/search');
  await app.followFromSearch('Inés Okafor');
  await app.waitUntilStored('catalog', 'Forty Fathoms');
  await app.network.abortRequests();

  await page.goto('/');

  for (const [tab, expectedRow] of Object.entries({
    Feed: 'Movie Salt Meridian',
    Collection: 'Movies 1 of 10 follows Today: Salt Meridian',
    Calendar: 'Salt Meridian',
  })) {
    await app.selectTab(tab);
    await expect(app.getRow(expectedRow)).toBeVisible();
    await expect(app.offlineBanner).toBeVisible();
  }
  await app.tapRow('Salt Meridian');
  await expect(app.getText('In your feed because you follow Inés Okafor')).toBeVisible();
  await expect(app.offlineBanner).toBeVisible();
});

test('a queued follow and the session survive an offline restart', async ({ app, page }) => {
  const member = await app.launchAsMember(getDetailPath('Emberwake'));
  await expect(app.getDetailTitle('Emberwake')).toBeVisible();
  const restoreRequests = await app.network.abortRequests();
  await app.tapButton('Follow Emberwake');
  await app.waitUntilStored('queue', 'sample:emberwake');

  await page.goto('/settings');
  await expect(app.getText('Offline · 1 change waiting')).toBeVisible();
  await restoreRequests();

  await expect(app.getText('Synced just now')).toBeVisible();
  expect(await member.listFollowedTitles()).toEqual(['Emberwake']);
});

test('a request times out after 10 s, and the saved data stays', async ({ app, page }) => {
  await app.launch('/', { guestFollows: ['Emberwake'] });
  await app.waitUntilStored('catalog', 'Emberwake');
  await app.network.pauseRequests('/');

  await page.reload();

  await expect(app.getRow('Emberwake')).toBeVisible();
  await expect(app.offlineBanner).toBeVisible();
});

test('a queued follow that no longer fits waits for room, without the Paywall', async ({
  app,
  page,
}) => {
  const member = await app.launchAsMember('/search', { follows: TEN_MOVIES.slice(1) });
  const restoreRequests = await app.network.abortRequests('/follows');
  await app.followFromSearch('Dune: Part Two');
  await app.waitUntilStored('queue', 'film:693134');
  await page.goto('/');
  await member.saveFollow('Salt Meridian');

  await restoreRequests();

  await expect(app.toast).toContainText('A change didn’t fit in your free follows.');
  await expect(app.getText('1 follow is waiting for room')).toBeVisible();
});
