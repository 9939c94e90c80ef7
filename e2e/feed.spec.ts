import { expect, test } from './support/fixtures';
import { formatDay, getLocalTime } from './support/sampleCatalog';

test("the empty Feed leads to Search, and then shows a followed author's books", async ({
  app,
}) => {
  await app.launch();
  await expect(app.getHeading('Follow something to fill your feed')).toBeVisible();

  await app.tapButton('Search');
  await app.followFromSearch('Marguerite Oyelaran');
  await app.selectTab('Feed');

  const row = app.getRow('The Cartographer’s Widow Book');
  await expect(row).toContainText(formatDay(4, 'EEE, MMM d'));
  await expect(row).toContainText('Marguerite Oyelaran');
});

test('rows describe episodes, moved dates and imprecise dates', async ({ app }) => {
  await app.launch('/', {
    guestFollows: ['The Glass Floor', 'Relay Nine', 'Perihelion Drift', 'Arcana Heist'],
  });

  await expect(app.getRow('The Glass Floor')).toContainText('Season 1 · 8 episodes');
  await expect(app.getRow('Relay Nine')).toContainText('+5 more');
  await expect(app.getRow('Perihelion Drift Movie In theaters')).toContainText(
    `Moved from ${formatDay(7, 'MMM d')}`,
  );
  await expect(app.getHeading('Coming later')).toBeVisible();
  await expect(app.getRow('Arcana Heist')).toContainText('Date not announced');
});

test('Recent lists what came out, and not what is coming', async ({ app }) => {
  await app.launch('/', { guestFollows: ['Black Ice Alibi', 'Emberwake'] });

  await app.selectTab('Recent');

  await expect(app.getRow('Black Ice Alibi')).toHaveAccessibleName(/3 days ago$/);
  await expect(app.getRow('Emberwake')).toBeHidden();
});

test('a type that is turned off leaves Feed and Calendar', async ({ app }) => {
  await app.launch('/settings', { guestFollows: ['Salt Meridian', 'Afterglow Arcade'] });

  await app.getSwitch('Movies').tap();

  await app.selectTab('Feed');
  await expect(app.getRow('Album Afterglow Arcade')).toBeVisible();
  await expect(app.getText('Salt Meridian')).toHaveCount(0);
  await app.selectTab('Calendar');
  await expect(app.getButton(`${formatDay(0)}, 1 release`)).toBeVisible();
  await expect(app.getText('Salt Meridian')).toHaveCount(0);
});

test("tomorrow's release is out today once midnight passes", async ({ app, page }) => {
  await page.clock.install();
  await app.launch('/', { guestFollows: ['Emberwake'] });
  await expect(app.getHeading('Tomorrow')).toBeVisible();

  await page.clock.setSystemTime(getLocalTime(1));

  await expect(app.getHeading('Out today')).toBeVisible();
  await expect(app.getRow('Game Emberwake')).toBeVisible();
});
