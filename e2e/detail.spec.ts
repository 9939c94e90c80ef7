import { expect, test } from './support/fixtures';
import { formatDay, getDetailPath } from './support/sampleCatalog';

test('a movie shows its overview and links to a provider', async ({ app }) => {
  await app.launch(getDetailPath('Dune'));

  await expect(app.getText(/^The heir of a noble house/)).toBeVisible();
  expect(await app.openExternalLink('Northstar')).toBe('https://example.com/northstar/us/dune');
});

test('a coming movie shows its dates and that it is not streaming', async ({ app }) => {
  await app.launch(getDetailPath('The Ninth Stair'));

  await expect(app.getText(new RegExp(`^${formatDay(7)}`))).toBeVisible();
  await expect(app.getText(new RegExp(`^${formatDay(32)}`))).toBeVisible();
  await expect(app.getText('Not streaming in your region')).toBeVisible();
});

test('a show lists its next episodes, and all of them on request', async ({ app }) => {
  await app.launch(getDetailPath('Low Tide Unit'));
  const episodes = app.getText(/^S\d+ E\d+/);
  await expect(episodes).toHaveCount(3);

  await app.tapButton('Show all 8 dates');

  await expect(episodes).toHaveCount(8);
});

test('an album links to three music services', async ({ app }) => {
  await app.launch(getDetailPath('Back in Black'));

  expect(await app.openExternalLink('Spotify')).toContain('https://open.spotify.com/');
  expect(await app.openExternalLink('Apple Music')).toContain('https://music.apple.com/');
  expect(await app.openExternalLink('Deezer')).toContain('https://www.deezer.com/');
});

test('a game links to its store page', async ({ app }) => {
  await app.launch(getDetailPath('Dune: Awakening'));

  expect(await app.openExternalLink('Steam')).toBe('https://store.steampowered.com/app/1172710/');
});

test('a book links to a search in both databases', async ({ app }) => {
  await app.launch(getDetailPath('Small Hours'));

  expect(await app.openExternalLink('IMDb')).toBe('https://www.imdb.com/find?q=Small+Hours');
  expect(await app.openExternalLink('TMDB')).toBe(
    'https://www.themoviedb.org/search?query=Small+Hours',
  );
});

test('a credit leads to the person and their upcoming works', async ({ app }) => {
  await app.launch(getDetailPath('Salt Meridian'));

  await app.tapRow('Inés Okafor Director');

  await expect(app.getText('Director · counts toward Movies')).toBeVisible();
  await expect(app.getRow('Forty Fathoms Movie In theaters')).toBeVisible();
  await expect(app.getRow('Untitled Inés Okafor Project')).toContainText('Date not announced');
});

test('an actor followed from a show counts toward TV, and can move to Movies', async ({ app }) => {
  const member = await app.launchAsMember(getDetailPath('Low Tide Unit'));
  await app.tapButton('Follow Noor Haddaway');
  await expect.poll(() => member.listFollows()).toMatchObject([{ category: 'tv' }]);
  await app.tapRow('Noor Haddaway');

  await app.selectTab('Movies');

  await expect(app.getText('Actor · counts toward Movies')).toBeVisible();
  await expect.poll(() => member.listFollows()).toMatchObject([{ category: 'movie' }]);
});

test('Back from a deep link leads into the app', async ({ app }) => {
  await app.launch(getDetailPath('Emberwake'));
  await app.tapButton('Follow Emberwake');

  await app.tapButton('Back');

  await expect(app.getHeading('Feed')).toBeVisible();
  await expect(app.getRow('Emberwake')).toBeVisible();
});

for (const path of ['/title/film%3Aunknown', '/no/such/screen']) {
  test(`the unknown link ${path} offers Search`, async ({ app, page }) => {
    await app.launch(path);
    await expect(app.getHeading('We couldn’t find that')).toBeVisible();

    await app.tapButton('Search');

    await expect(page.getByRole('searchbox')).toBeVisible();
  });
}
