import { expect, test } from './support/fixtures';

test('a type filter narrows the results', async ({ app }) => {
  await app.launch('/search');
  await app.enterSearchText('dune');
  await expect(app.getRow('Dune: Part Two')).toBeVisible();

  for (const [filter, expectedTitles] of [
    ['Movies', ['Dune', 'Dune: Part Two']],
    ['TV', ['Dune: Prophecy']],
    ['Games', ['Dune: Awakening']],
    ['Books', ['Dune', 'Dune Messiah']],
  ] as const) {
    await app.selectTab(filter);

    await expect(app.getButton(/^Follow /)).toHaveCount(expectedTitles.length);
    for (const title of expectedTitles) {
      await expect(app.getButton(`Follow ${title}`)).toBeVisible();
    }
  }
});

test('a filter without results offers to search everything', async ({ app }) => {
  await app.launch('/search');
  await app.selectTab('People');
  await app.enterSearchText('intersteller');

  await app.tapButton('Search everything');

  await expect(app.getRow('Interstellar')).toBeVisible();
});

test('a request needs 2 characters and a pause of 300 ms', async ({ app, page }) => {
  const queries: (string | null)[] = [];
  await app.network.interceptRequests('/search', (route) => {
    queries.push(new URL(route.request().url()).searchParams.get('q'));
    return route.fallback();
  });
  await page.clock.install();
  await app.launch('/search');
  await expect(app.getHeading('Movies coming soon')).toBeVisible();
  await app.pauseClock();

  for (const [text, pauseMs] of Object.entries({ d: 400, du: 290, dun: 290, dune: 310 })) {
    await app.enterSearchText(text);
    await page.clock.runFor(pauseMs);
  }

  await expect.poll(() => queries).toEqual(['dune']);
});

test('a slow response does not replace the results of a later query', async ({ app, page }) => {
  const resumeRequests = await app.network.pauseRequests('/search?q=dune');
  await app.launch('/search');
  const [slowRequest] = await Promise.all([
    page.waitForRequest(/q=dune/),
    app.enterSearchText('dune'),
  ]);
  await app.enterSearchText('amelie');
  await expect(app.getRow('Amélie')).toBeVisible();

  resumeRequests();
  await (await slowRequest.response())?.finished();

  await app.tapButton('Follow Amélie');
  await expect(app.getButton('Following Amélie')).toBeVisible();
  await expect(app.getRow('Dune')).toHaveCount(0);
});

test('offline, Search says so and matches saved titles', async ({ app, context }) => {
  await app.launch('/search', { guestFollows: ['Amélie', 'Emberwake'] });
  await app.waitUntilStored('catalog', 'Amélie');
  await expect(app.getHeading('Movies coming soon')).toBeVisible();
  await context.setOffline(true);

  await app.enterSearchText('amelie');

  await expect(app.getRow('Amélie')).toBeVisible();
  await expect(app.getText('Search needs a connection')).toBeVisible();
  await expect(app.getRow('Emberwake')).toBeHidden();
});

test('a refused search can be tried again', async ({ app }) => {
  const restoreRequests = await app.network.failRequests('/search', 429, 'rate_limited');
  await app.launch('/search');
  await app.enterSearchText('bjork');
  await expect(app.getText(/^Too many tries/)).toBeVisible();
  await restoreRequests();

  await app.tapButton('Try again');

  await expect(app.getRow('Björk Musician')).toBeVisible();
});

test('a guest browses what is coming soon and follows from a poster', async ({ app }) => {
  await app.launch('/search');
  await app.getButton('See all').first().tap();
  await expect(app.getTab('Movies')).toHaveAttribute('aria-selected', 'true');

  await app.tapButton('Follow Perihelion Drift');

  await app.selectTab('Feed');
  await expect(app.getRow('Perihelion Drift Movie In theaters')).toBeVisible();
});

test('an actor followed from the TV filter counts toward TV', async ({ app }) => {
  await app.launch('/search');
  await app.selectTab('TV');

  await app.followFromSearch('Zoë Marchetti');

  await app.selectTab('Collection');
  await expect(app.getRow('TV 1 of 10 follows')).toBeVisible();
});
