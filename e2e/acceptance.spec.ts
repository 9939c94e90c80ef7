import { expect, test } from './support/fixtures';
import { listReceivedTitles, listScheduledTitles } from './support/notifications';
import {
  formatDay,
  getDetailPath,
  getLocalTime,
  LONG_TITLE,
  TEN_MOVIES,
} from './support/sampleCatalog';

const TOMORROW_MOVIE = 'Last Ferry to Halcyon';
const TOMORROW_GAME = 'Emberwake';

test('1: a new guest finds "dune" within 3 s, with follow toggles', async ({ app }) => {
  await app.launch();
  await app.selectTab('Search');

  await app.enterSearchText('dune');

  await expect(app.getButton('Follow Dune: Part Two')).toBeVisible({ timeout: 3_000 });
  await expect(app.getRow('Dune Movie')).toBeVisible();
  await expect(app.getRow('Dune Book')).toBeVisible();
  await expect(app.getButton('Follow Dune')).toHaveCount(2);
});

test("2: a guest's 11th movie opens the Paywall and is not saved", async ({ app, page }) => {
  await app.launch('/search', { guestFollows: TEN_MOVIES });

  await app.followFromSearch('Dune: Part Two');

  await expect(app.getText('You’ve used all 10 free movie follows.')).toBeVisible();
  await page.goto('/collection');
  await expect(app.getRow('Movies 10 of 10 follows')).toBeVisible();
});

test("2: a free member's 11th movie opens the Paywall and is not saved", async ({ app }) => {
  const member = await app.launchAsMember('/search', { follows: TEN_MOVIES });

  await app.followFromSearch('Dune: Part Two');

  await expect(app.paywall).toBeVisible();
  await app.tapButton('Close');
  await expect(app.getButton('Follow Dune: Part Two')).toBeVisible();
  expect(await member.listFollowedTitles()).toEqual(TEN_MOVIES.toSorted());
});

test('3: a guest with 10 movies follows a music artist', async ({ app }) => {
  await app.launch('/search', { guestFollows: TEN_MOVIES });

  await app.followFromSearch('Björk');

  await app.selectTab('Collection');
  await expect(app.getRow('Music 1 of 10 follows')).toBeVisible();
  await expect(app.getRow('Movies 10 of 10 follows')).toBeVisible();
});

test('3: a free member with 10 movies follows a music artist', async ({ app }) => {
  const member = await app.launchAsMember('/search', { follows: TEN_MOVIES });

  await app.followFromSearch('Björk');

  await expect(app.getButton('Following Björk')).toBeVisible();
  await expect.poll(() => member.listFollowedTitles()).toContain('Björk');
});

test('4: one push arrives at the release hour and opens Detail', async ({ app, api, page }) => {
  const member = await app.launchAsMember('/search');
  await app.followFromSearch(TOMORROW_GAME);
  await expect.poll(() => member.listFollowedTitles()).toEqual([TOMORROW_GAME]);
  await expect.poll(() => member.hasRemotePush()).toBe(true);

  const sentCounts = [];
  for (const hour of [8, 9, 10]) {
    sentCounts.push(await api.runNotificationPass(getLocalTime(1, hour)));
  }

  // The count at 9:00 includes the members of earlier tests.
  expect(sentCounts.map((count) => count > 0)).toEqual([false, true, false]);
  await app.tapRow(`Out today: ${TOMORROW_GAME}`);
  await expect(app.getDetailTitle(TOMORROW_GAME)).toBeVisible();
  expect(await listReceivedTitles(page)).toEqual([`Out today: ${TOMORROW_GAME}`]);
});

test('4: one local notification arrives at the release hour and opens Detail', async ({
  app,
  page,
}) => {
  await page.clock.install();
  await app.launch('/search');
  await app.followFromSearch(TOMORROW_GAME);
  await expect.poll(() => listScheduledTitles(page)).toHaveLength(1);

  const receivedCounts = [];
  for (const hour of [8, 9, 10]) {
    await page.clock.setSystemTime(getLocalTime(1, hour));
    await page.clock.fastForward(2_000);
    receivedCounts.push((await listReceivedTitles(page)).length);
  }

  expect(receivedCounts).toEqual([0, 1, 1]);
  await app.tapRow(`Out today: ${TOMORROW_GAME}`);
  await expect(app.getDetailTitle(TOMORROW_GAME)).toBeVisible();
});

test('5: with movies off, no push arrives and the movie is in Feed', async ({ app, api, page }) => {
  const follows = [TOMORROW_MOVIE, TOMORROW_GAME];
  const member = await app.launchAsMember('/notifications', { follows });
  await app.getSwitch('Movies').tap();
  await expect.poll(async () => (await member.getPreferences()).notifyTypes).not.toContain('movie');
  await expect.poll(() => member.hasRemotePush()).toBe(true);
  await app.tapButton('Back');

  await api.runNotificationPass(getLocalTime(1, 9));

  await expect.poll(() => listReceivedTitles(page)).toEqual([`Out today: ${TOMORROW_GAME}`]);
  await expect(app.getRow(`${TOMORROW_MOVIE} Movie In theaters`)).toBeVisible();
});

test('5: with movies off, no local notification arrives and the movie is in Feed', async ({
  app,
  page,
}) => {
  await page.clock.install();
  await app.launch('/notifications', { guestFollows: [TOMORROW_MOVIE, TOMORROW_GAME] });
  await app.tapButton('Turn on');
  await expect.poll(() => listScheduledTitles(page)).toContain(`Out today: ${TOMORROW_MOVIE}`);
  await app.getSwitch('Movies').tap();
  await app.tapButton('Back');

  await page.clock.setSystemTime(getLocalTime(1, 23));

  await expect.poll(() => listReceivedTitles(page)).toEqual([`Out today: ${TOMORROW_GAME}`]);
  await expect(app.getHeading('Out today')).toBeVisible();
  await expect(app.getRow(`Movie ${TOMORROW_MOVIE}`)).toBeVisible();
});

test('6: a completed title leaves Feed and Calendar and stays in Collection', async ({ app }) => {
  await app.launchAsMember('/', { isPremium: true, follows: ['Afterglow Arcade', TOMORROW_GAME] });
  await app.tapRow('Album Afterglow Arcade');

  await app.chooseMenuAction('Afterglow Arcade', 'Complete');

  await app.tapButton('Back');
  await expect(app.getRow(TOMORROW_GAME)).toBeVisible();
  await expect(app.getRow('Album Afterglow Arcade')).toBeHidden();
  await app.selectTab('Calendar');
  await expect(app.getButton(`${formatDay(0)}, no releases`)).toBeVisible();
  await app.selectTab('Collection');
  await app.tapRow('Music');
  await app.selectTab('Completed 1');
  await expect(app.getRow('Afterglow Arcade')).toBeVisible();
});

test('7: a free member who swipes to Hide gets the Paywall', async ({ app }) => {
  const member = await app.launchAsMember('/category/game', { follows: [TOMORROW_GAME] });

  await app.swipeHorizontally(app.getRow(TOMORROW_GAME), 'left');
  await app.tapButton('Hide');

  await expect(app.paywall).toBeVisible();
  await expect(app.getText('Hiding titles is part of Premium.')).toBeVisible();
  expect(await member.listFollows()).toMatchObject([{ state: 'active' }]);
});

test('8: a link that is not a playlist shows the error and follows nothing', async ({ app }) => {
  const member = await app.launchAsMember('/collection', { isPremium: true });
  await app.tapButton('Import');

  await app.getField('Playlist link').fill('https://www.deezer.com/album/302127');
  await app.tapButton('Find artists', app.getCard('Playlist link'));

  await expect(app.getText("That link isn't a playlist")).toBeVisible();
  expect(await member.listFollows()).toEqual([]);
});

test('9: a follow on one device shows on another within 10 s', async ({ app, secondApp, api }) => {
  const member = await app.launchAsMember('/search');
  await secondApp.launch('/', { member: await api.signIn(member.email) });
  await expect(secondApp.getHeading('Follow something to fill your feed')).toBeVisible();

  await app.followFromSearch(TOMORROW_GAME);

  await expect(secondApp.getRow(TOMORROW_GAME)).toBeVisible({ timeout: 10_000 });
});

test('10: Calendar works offline, and an offline follow syncs later', async ({ app, context }) => {
  const member = await app.launchAsMember('/', { follows: ['Velvet Antenna'] });
  await expect(app.getHeading('Out today')).toBeVisible();

  await context.setOffline(true);
  await app.selectTab('Calendar');
  await expect(app.offlineBanner).toBeVisible();
  await app.tapRow('Afterglow Arcade');
  await app.tapButton('Follow Afterglow Arcade');
  await expect(app.getButton('Following Afterglow Arcade')).toBeVisible();
  expect(await member.listFollowedTitles()).toEqual(['Velvet Antenna']);
  await context.setOffline(false);

  await expect.poll(() => member.listFollowedTitles()).toContain('Afterglow Arcade');
  await expect(app.offlineBanner).toBeHidden();
});

test.describe('on a British device', () => {
  test.use({ locale: 'en-GB' });

  test('11: Detail lists GB providers, and a database link opens its page', async ({ app }) => {
    await app.launch(getDetailPath('Dune'));

    await expect(app.getText('Albion Play')).toBeVisible();
    await expect(app.getButton('United Kingdom')).toBeVisible();
    await expect(app.getText('Northstar')).toBeHidden();
    expect(await app.openExternalLink('IMDb')).toBe('https://www.imdb.com/title/tt1160419/');
    expect(await app.openExternalLink('TMDB')).toBe('https://www.themoviedb.org/movie/438631');
  });
});

// The preview emulates adjustsFontSizeToFit, which a browser lacks.
test('12: a 120-character title shrinks to 2 lines, and a tap shows all of it', async ({ app }) => {
  await app.launch(getDetailPath(LONG_TITLE));
  const title = app.getDetailTitle(LONG_TITLE);

  function countLines(element: Element) {
    const range = document.createRange();
    range.selectNodeContents(element);
    return new Set([...range.getClientRects()].map(({ top }) => top)).size;
  }

  expect(LONG_TITLE).toHaveLength(120);
  await expect.poll(() => title.evaluate(countLines)).toBe(2);
  await title.tap();
  await expect(app.sheet.getByText(LONG_TITLE)).toBeInViewport({ ratio: 1 });
});
