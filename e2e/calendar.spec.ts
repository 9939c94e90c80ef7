import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';

import { expect, test } from './support/fixtures';
import { formatDay } from './support/sampleCatalog';

function formatMonth(monthOffset: number) {
  return format(addMonths(new Date(), monthOffset), 'MMMM y');
}

test('today has a dot for each type and an agenda row for each release', async ({ app }) => {
  await app.launch('/calendar', {
    guestFollows: ['Salt Meridian', 'Inés Okafor', 'Afterglow Arcade'],
  });

  const day = app.getButton(`${formatDay(0)}, 2 releases`);
  await expect(day.getByTestId('dot-movie')).toBeVisible();
  await expect(day.getByTestId('dot-album')).toBeVisible();
  await expect(app.getRow('Salt Meridian')).toHaveCount(1);
  await expect(app.getRow('Afterglow Arcade')).toBeVisible();
});

test('the month controls move between months and back to today', async ({ app }) => {
  await app.launch('/calendar');

  await app.tapButton('Next month');
  await expect(app.getHeading(formatMonth(1))).toBeVisible();
  await app.tapButton('Today');
  await expect(app.getHeading(formatDay(0))).toBeVisible();
  await app.tapButton('Previous month');
  await expect(app.getHeading(formatMonth(-1))).toBeVisible();
});

test('a swipe across the grid changes the month', async ({ app }) => {
  await app.launch('/calendar');
  const middleDay = app.getButton(/, no releases$/).nth(17);

  await app.swipeHorizontally(middleDay, 'left');
  await expect(app.getHeading(formatMonth(1))).toBeVisible();
  await app.swipeHorizontally(middleDay, 'right');
  await expect(app.getHeading(formatMonth(0))).toBeVisible();
});

test('an empty day names the next release and leads to its day', async ({ app }) => {
  await app.launch('/calendar', { guestFollows: ['Porch Light'] });
  await expect(app.getText('No releases on this day.')).toBeVisible();

  await app.tapRow('Next up: Porch Light');

  await expect(app.getHeading(formatDay(7))).toBeVisible();
  await expect(app.getRow('Porch Light')).toBeVisible();
});

test('imprecise dates show under "Coming later" and have no dot', async ({ app, page }) => {
  await app.launch('/calendar', { guestFollows: ['The White Ascent', 'Arcana Heist'] });

  for (let index = 0; index < 5; index++) await app.tapButton('Next month');

  await expect(app.getHeading(formatMonth(5))).toBeVisible();
  await expect(app.getHeading('Coming later')).toBeVisible();
  await expect(app.getRow('The White Ascent')).toContainText(formatMonth(5));
  await expect(app.getRow('Arcana Heist')).toContainText('Date not announced');
  await expect(page.getByTestId(/^dot-/)).toHaveCount(0);
});

test("a person's title is hidden from the agenda, and Undo leaves no follow", async ({ app }) => {
  const follows = ['Velvet Antenna'];
  const member = await app.launchAsMember('/calendar', { isPremium: true, follows });

  await app.chooseMenuAction('Afterglow Arcade', 'Hide');
  await expect(app.getText('No releases on this day.')).toBeVisible();
  await app.tapButton('Undo');

  await expect(app.getRow('Afterglow Arcade')).toBeVisible();
  await app.waitUntilStored('follows', '"deletedAt"');
  expect(await member.listFollowedTitles()).toEqual(follows);
});
