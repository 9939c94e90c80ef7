import { scrollDown, test, waitUntilRendered } from './fixtures';

test('feed: filled', async ({ app, page, context, launchAsLogin, captureScreen }) => {
  await launchAsLogin('premium', '/');
  await captureScreen('feed', app.getHeading('Out today'));
  await scrollDown(page, 1_300);
  await captureScreen('feed-scrolled', app.getHeading('Feed'));
  await scrollDown(page);
  await captureScreen('feed-coming-later', app.getHeading('Feed'));
  await app.selectTab('Recent');
  await captureScreen('feed-recent', app.getHeading('Last 7 days'));
  await app.selectTab('Upcoming');
  await waitUntilRendered(page);
  await context.setOffline(true);
  await captureScreen('feed-offline', app.offlineBanner);
});

test('feed, calendar, collection: new guest', async ({ app, captureScreen }) => {
  await app.launch();
  await captureScreen('feed-empty', app.getHeading('Follow something to fill your feed'));
  await app.selectTab('Calendar');
  await captureScreen('calendar-empty', app.getRow('Find something to follow'));
  await app.selectTab('Collection');
  await captureScreen('collection-empty', app.getRow('Movies'));
  await app.tapRow('Movies');
  await captureScreen('category-empty', app.getHeading('Nothing followed here yet'));
  await app.selectTab('Hidden 0');
  await captureScreen('category-hidden-empty', app.getHeading('Nothing hidden'));
});

test('feed, calendar, category: not loaded', async ({ app, context, captureScreen }) => {
  await app.network.pauseRequests('/catalog/lookup');
  await app.launch('/', { guestFollows: ['Emberwake'] });
  await captureScreen('feed-loading', app.loadingPlaceholder);
  await app.selectTab('Calendar');
  await captureScreen('calendar-loading', app.loadingPlaceholder);
  await context.setOffline(true);
  await app.selectTab('Feed');
  await captureScreen('feed-error', app.getButton('Try again'));
  await app.selectTab('Collection');
  await app.tapRow('Games');
  await captureScreen('category-not-loaded', app.getRow('Details not loaded yet'));
});

test('feed, calendar: filtered', async ({ app, captureScreen }) => {
  await app.launch('/settings', { guestFollows: ['Emberwake'] });
  await app.getSwitch('Games').tap();
  await app.selectTab('Feed');
  await captureScreen('feed-filtered', app.getButton('Choose types'));
  await app.selectTab('Calendar');
  await captureScreen('calendar-filtered', app.getRow('Choose types'));
});

test('feed: notices', async ({ app, page, captureScreen }) => {
  const member = await app.launchAsMember('/', {
    follows: ['Dune'],
    previewOptions: { notifications: 'denied' },
  });
  await captureScreen('feed-notifications-denied', app.getButton('Open Settings'));
  await app.tapButton('Dismiss');
  await captureScreen('feed-nothing-upcoming', app.getHeading('Nothing announced yet'));
  await app.selectTab('Recent');
  await captureScreen('feed-nothing-recent', app.getHeading('Nothing came out lately'));
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('storage is full');
    };
  });
  await member.sendRequest('DELETE', '/auth/session');
  await captureScreen('feed-session-expired-storage-full', app.getText(/^Changes aren’t saved/));
});

test('feed: damaged data', async ({ app, page, captureScreen }) => {
  await app.launch('/', { guestFollows: ['Emberwake'] });
  await app.waitUntilStored('catalog', 'Emberwake');
  await page.evaluate(() => localStorage.setItem('dueout/queue/0', '{"version":'));
  await page.reload();
  await captureScreen('feed-damaged-data', app.getText(/^Some saved data was damaged/));
});

test('calendar: filled', async ({ app, page, context, launchAsLogin, captureScreen }) => {
  await launchAsLogin('premium', '/calendar');
  await captureScreen('calendar', app.getRow('Salt Meridian'));
  await app.tapButton('More actions for Salt Meridian');
  await captureScreen('calendar-menu', app.sheet);
  await app.getButton('Dismiss').tap({ position: { x: 5, y: 5 } });
  await app.tapButton('Next month');
  await captureScreen('calendar-next-month', app.getHeading('Coming later'));
  await context.setOffline(true);
  await captureScreen('calendar-offline', app.offlineBanner);
});

test('calendar: empty day', async ({ app, page, captureScreen }) => {
  await app.launch('/calendar', {
    guestFollows: ['Porch Light', 'The White Ascent', 'The Lantern Dynasty', 'Arcana Heist'],
  });
  await captureScreen('calendar-empty-day', app.getRow('Next up:'));
  await scrollDown(page);
  await captureScreen('calendar-coming-later', app.getHeading('Coming later'));
});

test('search: browse', async ({ app, launchAsLogin, captureScreen }) => {
  const resumeRequests = await app.network.pauseRequests('/catalog/upcoming');
  await launchAsLogin('free', '/search');
  await captureScreen('search-browse-loading', app.loadingPlaceholder);
  resumeRequests();
  await captureScreen('search-browse', app.getHeading('Movies coming soon'));
  await app.selectTab('Movies');
  await captureScreen('search-browse-movies', app.getHeading('Movies coming soon'));
  await app.selectTab('Music');
  await captureScreen('search-browse-music', app.getHeading('Albums coming soon'));
  await app.selectTab('People');
  await captureScreen('search-browse-people', app.getHeading('People with new work coming'));
});

test('search: query', async ({ app, context, launchAsLogin, captureScreen }) => {
  const resumeRequests = await app.network.pauseRequests('/search');
  await launchAsLogin('free', '/search');
  await app.enterSearchText('dune');
  await app.getHeading('Movies coming soon').waitFor({ state: 'hidden' });
  await captureScreen('search-loading', app.loadingPlaceholder);
  resumeRequests();
  await captureScreen('search-results', app.getRow('Dune: Part Two'));
  await app.enterSearchText('mar');
  await captureScreen('search-results-people', app.getRow('Marlo Vey'));
  await app.enterSearchText('zzqx');
  await captureScreen('search-no-results', app.getHeading(/^No results/));
  await app.selectTab('TV');
  await captureScreen('search-no-results-filtered', app.getButton('Search everything'));
  await app.selectTab('All');
  const restoreRequests = await app.network.failRequests('/search', 429, 'rate_limited');
  await app.enterSearchText('the');
  await captureScreen('search-error', app.getButton('Try again'));
  await restoreRequests();
  await context.setOffline(true);
  await captureScreen('search-offline-matches', app.getHeading('Saved on this device'));
  await app.tapButton('Clear text');
  await captureScreen('search-offline', app.getHeading('Search needs a connection'));
});

test('collection, category: free', async ({ app, context, launchAsLogin, captureScreen }) => {
  await launchAsLogin('free', '/collection');
  await captureScreen('collection-free', app.getRow('Music 10 of 10'));
  await app.tapRow('Music');
  await captureScreen('category-music', app.getRow('Velvet Antenna'));
  await app.tapButton('More actions for Velvet Antenna');
  await captureScreen('category-menu-free', app.sheet);
  await app.getButton('Dismiss').tap({ position: { x: 5, y: 5 } });
  await app.tapButton('Back');
  await context.setOffline(true);
  await captureScreen('collection-offline', app.offlineBanner);
});

test('collection, category: premium', async ({ app, launchAsLogin, captureScreen }) => {
  await launchAsLogin('premium', '/collection');
  await captureScreen('collection', app.getRow('Movies'));
  await app.tapRow('Movies');
  await captureScreen('category', app.getRow('Inés Okafor'));
  await app.selectTab(/^Completed/);
  await captureScreen('category-completed', app.getRow('A Quiet Verdict'));
  await app.enterSearchText('zzqx');
  await captureScreen('category-no-matches', app.getHeading('No matches'));
  await app.tapButton('Clear filter');
  await app.selectTab(/^Following/);
  await app.swipeHorizontally(app.getRow('Last Ferry to Halcyon'), 'left');
  await captureScreen('category-swipe', app.getButton('Unfollow'));
  // The change must not reach the shared login.
  await app.network.pauseRequests('/follows');
  await app.tapButton('Complete');
  await captureScreen('category-undo-toast', app.toast);
});
