import { expect, test } from './support/fixtures';
import { SAMPLE_PLAYLIST_URL } from './support/sampleCatalog';
import type { Member } from './support/serverApi';

let member: Member;

test.beforeEach(async ({ app }) => {
  const follows = ['Velvet Antenna', 'Emberwake'];
  member = await app.launchAsMember('/import', { isPremium: true, follows });
});

async function listImportedTitles(origin: string) {
  const follows = await member.listFollows();
  return follows
    .filter((follow) => follow.origin === origin)
    .map(({ title }) => title)
    .sort();
}

test("the music library's artists are followed, and duplicates skipped", async ({ app }) => {
  await app.tapButton('Find artists', app.getCard('Music library'));
  await app.tapButton('Allow');
  await expect(app.getHeading('8 artists found')).toBeVisible();

  await app.tapButton('Follow selected (3)');

  await expect(app.toast).toContainText('3 added, 1 skipped as a duplicate');
  expect(await listImportedTitles('import_library')).toEqual([
    'Joaquín Arrebol',
    'Odile Ngomé',
    'The Harbor Moths',
  ]);
  await app.tapButton('See your feed');
  await expect(app.getRow('Porch Light')).toContainText('The Harbor Moths');
});

test('a denied music library is explained, with a link to system settings', async ({ app }) => {
  await app.tapButton('Find artists', app.getCard('Music library'));

  await app.tapButton("Don't allow");

  await expect(app.alert).toContainText('Dueout needs access to your music');
  await app.tapButton('Open Settings');
  await expect(app.sheet).toHaveAccessibleName(/^Test system settings/);
});

test('a build without the music library module says so', async ({ app, page }) => {
  await page.goto('/import?musicLibrary=unavailable');

  await expect(app.getCard('Music library')).toContainText('can’t read the music library');
  await expect(app.getButton('Find artists', app.getCard('Music library'))).toBeHidden();
});

test('only the checked artists of a shared playlist are followed', async ({ app, page }) => {
  await app.submitField('Playlist link', `Listen to this: ${SAMPLE_PLAYLIST_URL}?utm_source=app `);
  await expect(app.getHeading('Which Marlo Vey?')).toBeVisible();
  await expect(app.getText(/Paper Satellites/)).toBeVisible();

  await page.getByRole('checkbox', { name: /^Odile Ngomé/, checked: true }).tap();
  await page
    .getByRole('checkbox', { name: /^Marlo Vey/, checked: false })
    .first()
    .tap();
  await app.tapButton('Follow selected (3)');

  await expect(app.getHeading('3 artists added')).toBeVisible();
  expect(await listImportedTitles('import_playlist')).toEqual([
    'Joaquín Arrebol',
    'Marlo Vey',
    'The Harbor Moths',
  ]);
});

test('each playlist failure has its own message', async ({ app }) => {
  for (const [link, expectedText] of Object.entries({
    'https://open.spotify.com/playlist/37i9dQZF1DXcBWIGoYBM5M':
      'Dueout can’t read Spotify playlists. Deezer links work.',
    'https://www.deezer.com/playlist/9': 'That playlist doesn’t exist',
    'https://www.deezer.com/playlist/1002': 'That playlist is private.',
    'https://www.deezer.com/playlist/1003': 'Deezer didn’t send the whole playlist.',
  })) {
    await app.submitField('Playlist link', link);

    await expect(app.alert).toContainText(expectedText);
  }
  await expect(app.getButton('Try again', app.getCard('Playlist link'))).toBeVisible();
});

test("a wishlist's games are followed, and an unchecked one stays unchecked", async ({
  app,
  page,
}) => {
  const declinedGame = page.getByRole('checkbox', { name: /^Neon Courier/ });
  await app.getField('Steam profile').fill('https://steamcommunity.com/id/sample/');
  await app.tapButton('Find games');
  await expect(app.getHeading('12 games found')).toBeVisible();

  await declinedGame.tap();
  await app.tapButton('Follow selected (8)');

  await expect(app.toast).toContainText('8 added, 1 skipped as a duplicate');
  expect(await listImportedTitles('import_wishlist')).toHaveLength(8);
  await app.tapButton('Back');
  await app.tapButton('Sync again');
  await expect(declinedGame).toContainText('You left this out last time');
  await expect(declinedGame).not.toBeChecked();
});

test('the wishlist profile and its daily sync are saved', async ({ app, page }) => {
  const dailySync = app.getSwitch('Follow new wishlist games for me');
  await app.submitField('Steam profile', '76561190000000001');
  await expect(app.getHeading('Choose games')).toBeVisible();
  await app.tapButton('Back');

  await dailySync.tap();
  await expect(dailySync).toBeChecked();
  await page.reload();

  await expect(dailySync).toBeChecked();
  await expect(app.getField('Steam profile')).toHaveValue('76561190000000001');
  await expect(app.getText('Last synced today · 12 games')).toBeVisible();
});

test('each wishlist failure has its own message', async ({ app }) => {
  for (const [profile, expectedText] of Object.entries({
    'not a profile!': 'Enter a Steam ID, a custom profile name or a profile link.',
    nobody: 'No Steam profile has that ID or name.',
    '76561190000000002': 'Wishlist is private',
    '76561190000000003': 'That wishlist has no games on it.',
    '76561190000000004': 'Steam isn’t answering.',
  })) {
    await app.submitField('Steam profile', profile);

    await expect(app.alert).toContainText(expectedText);
  }
  expect(await member.listFollowedTitles()).toEqual(['Emberwake', 'Velvet Antenna']);
});
