import { scrollDown, test } from './fixtures';
import { getDetailPath, LONG_TITLE } from '../support/sampleCatalog';

const titlesByName = {
  movie: 'Salt Meridian',
  tv: 'Low Tide Unit',
  album: 'Soft Machinery',
  game: 'Emberwake',
  book: 'The Cartographer’s Widow',
  person: 'Inés Okafor',
};

for (const [name, title] of Object.entries(titlesByName)) {
  test(`detail: ${name}`, async ({ app, page, launchAsLogin, captureScreen }) => {
    await launchAsLogin('premium', getDetailPath(title));
    await app.getDetailTitle(title).waitFor();
    await app.loadingPlaceholder.waitFor({ state: 'hidden' });
    await captureScreen(`detail-${name}`, app.getDetailTitle(title));
    await scrollDown(page);
    await captureScreen(`detail-${name}-scrolled`, app.getButton('Back'));
  });
}

const states = [
  { name: 'moved', title: 'Perihelion Drift', text: 'Not streaming in your region' },
  { name: 'muted', title: 'Getaway Weather', text: 'Not streaming in your region' },
  { name: 'completed', title: 'Dune', text: 'Northstar' },
  { name: 'hidden', title: 'Fox and the Fallen Star', text: 'Hidden from your feed' },
  { name: 'undated', title: 'Untitled Inés Okafor Project', text: 'Not streaming in your region' },
  { name: 'person-no-works', title: 'Walter Brandvold', text: 'Nothing announced yet' },
];

for (const { name, title, text } of states) {
  test(`detail: ${name}`, async ({ app, launchAsLogin, captureScreen }) => {
    await launchAsLogin('premium', getDetailPath(title));
    await captureScreen(`detail-${name}`, app.getText(text));
  });
}

test('detail: long title', async ({ app, captureScreen }) => {
  await app.launch(getDetailPath(LONG_TITLE));
  await captureScreen('detail-long-title', app.getText('Not streaming in your region'));
  await app.tapButton(LONG_TITLE);
  await captureScreen('detail-full-title-sheet', app.sheet);
  await app.tapButton('Close');
  await app.tapButton(/^More actions/);
  await captureScreen('detail-menu', app.getRow('Hide', app.sheet));
});

test('detail: loading and offline', async ({ app, context, captureScreen }) => {
  const resumeLookup = await app.network.pauseRequests('/catalog/lookup');
  await app.network.pauseRequests('/providers');
  await app.launch(getDetailPath('Dune'));
  await captureScreen('detail-loading', app.loadingPlaceholder);
  resumeLookup();
  await captureScreen('detail-providers-loading', app.getDetailTitle('Dune'));
  await context.setOffline(true);
  await captureScreen('detail-offline', app.offlineBanner);
});

test('detail: error', async ({ app, captureScreen }) => {
  await app.network.abortRequests();
  await app.launch(getDetailPath('Dune'));
  await captureScreen('detail-error', app.getButton('Try again'));
});

test('not-found', async ({ app, captureScreen }) => {
  await app.launch('/title/film%3Aunknown');
  await captureScreen('not-found', app.getHeading('We couldn’t find that'));
});

test('fatal-error', async ({ app, page, captureScreen }) => {
  await page.addInitScript(() => {
    Storage.prototype.key = () => {
      throw new Error('storage is unreadable');
    };
  });
  await app.launch();
  await captureScreen('fatal-error', app.getHeading('Something went wrong'));
});
