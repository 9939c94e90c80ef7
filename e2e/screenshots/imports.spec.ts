import { scrollDown, test } from './fixtures';
import { SAMPLE_PLAYLIST_URL } from '../support/sampleCatalog';

test('import: free', async ({ app, captureScreen }) => {
  await app.launch('/import');
  await captureScreen('import-free', app.getButton('See Premium'));
});

test('import: cards', async ({ app, page, captureScreen }) => {
  await page.clock.install();
  await app.launchAsMember('/import', { isPremium: true });
  await captureScreen('import', app.getCard('Music library'));
  await app.tapButton('Find artists', app.getCard('Music library'));
  await app.tapButton("Don't allow");
  await captureScreen('import-library-denied', app.getButton('Open Settings'));
  await app.submitField('Playlist link', 'https://www.deezer.com/album/302127');
  await app.submitField('Steam profile', '76561190000000002');
  await app.getText('Wishlist is private').waitFor();
  await scrollDown(page);
  await captureScreen('import-errors', app.getText("That link isn't a playlist"));

  await app.tapButton('Find artists', app.getCard('Music library'));
  await app.pauseClock();
  await app.tapButton('Allow');
  await page.clock.runFor(400);
  await captureScreen('import-library-progress', app.getText(/^Reading song/));
});

test('import: artists', async ({ app, page, captureScreen }) => {
  await app.launchAsMember('/import', { isPremium: true, follows: ['Velvet Antenna'] });
  await app.submitField('Playlist link', SAMPLE_PLAYLIST_URL);
  await captureScreen('import-artists', page.getByRole('checkbox'));
  await scrollDown(page);
  await captureScreen('import-artists-scrolled', app.getHeading('Not in Dueout yet'));
  await app.tapButton(/^Follow selected/);
  await captureScreen('import-summary', app.toast);
});

test('import: games', async ({ app, page, captureScreen }) => {
  await app.launchAsMember('/import', {
    isPremium: true,
    follows: ['Emberwake'],
    previewOptions: { musicLibrary: 'unavailable' },
  });
  await captureScreen('import-library-unavailable', app.getCard('Music library'));
  await app.submitField('Steam profile', 'sample');
  await captureScreen('import-games', page.getByRole('checkbox'));
  await app.tapButton('Back');
  await scrollDown(page);
  await captureScreen('import-wishlist-synced', app.getText(/^Last synced today/));
});
