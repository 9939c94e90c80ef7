import { json } from 'node:stream/consumers';

import type { AppDriver } from './support/appDriver';
import { expect, test } from './support/fixtures';
import { formatDay } from './support/sampleCatalog';

const FEEDBACK_TEXT = 'The date of Porch Light is a week off.';
const EMPTY_FEED = 'Follow something to fill your feed';

async function exportData(app: AppDriver) {
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.tapButton('Export my data'),
  ]);
  return json(await download.createReadStream());
}

async function createCalendarLink(app: AppDriver) {
  await app.launchAsMember('/settings', { follows: ['Emberwake'] });
  await app.tapRow('Add to your calendar app');
  await app.tapButton('Create my link');
  return app.getText(/^http:/).innerText();
}

test('a new region changes the release dates', async ({ app, page }) => {
  await app.launch('/', { guestFollows: ['Last Ferry to Halcyon'] });
  const row = app.getRow('Last Ferry to Halcyon Movie In theaters');
  await expect(row).toContainText(formatDay(1, 'EEE, MMM d'));

  await app.selectTab('Settings');
  await app.tapRow('Region United States');
  await app.enterSearchText('kingdom');
  await page.getByRole('radio', { name: 'United Kingdom' }).tap();

  await app.selectTab('Feed');
  await expect(row).toContainText(formatDay(7, 'EEE, MMM d'));
});

test('the dark appearance applies at once and survives a restart', async ({ app, page }) => {
  const darkModeTextColor = 'rgb(250, 247, 250)';
  await app.launch('/appearance');
  await expect(app.getHeading('Appearance')).not.toHaveCSS('color', darkModeTextColor);

  await page.getByRole('radio', { name: /^Dark/ }).tap();

  await expect(app.getHeading('Appearance')).toHaveCSS('color', darkModeTextColor);
  await page.goto('/');
  await expect(app.getHeading('Feed')).toHaveCSS('color', darkModeTextColor);
});

test('feedback needs 10 to 2,000 characters', async ({ app }) => {
  await app.launch('/feedback');

  await app.getField('Your message').fill(' too short ');
  await app.tapButton('Send');
  await expect(app.alert).toContainText('Please write at least 10 characters.');
  await app.getField('Your message').fill('x'.repeat(2_001));
  await expect(app.alert).toContainText('That’s 1 character too long.');
  await expect(app.getButton('Send')).toBeDisabled();
});

test('feedback that failed keeps its draft over a restart, and is then sent', async ({
  app,
  page,
}) => {
  const restoreRequests = await app.network.abortRequests('/feedback');
  await app.launch('/feedback');
  await app.getField('Your message').fill(FEEDBACK_TEXT);
  await app.tapButton('Send');
  await expect(app.alert).toContainText('Your message is saved.');
  await restoreRequests();

  await page.reload();
  await expect(app.getField('Your message')).toHaveValue(FEEDBACK_TEXT);
  await app.tapButton('Send');

  await expect(app.toast).toContainText('Thanks for your feedback');
});

test('the calendar link serves the followed releases', async ({ app, request }) => {
  const url = await createCalendarLink(app);

  const calendar = await (await request.get(url)).text();

  expect(calendar).toMatch(/^SUMMARY:Emberwake/m);
  expect(calendar).toContain(`DTSTART;VALUE=DATE:${formatDay(1, 'yyyyMMdd')}`);
});

test('a revoked calendar link stops working', async ({ app, request }) => {
  const url = await createCalendarLink(app);

  await app.tapButton('Revoke link');
  await app.tapButton('Revoke link', app.sheet);

  await expect(app.getButton('Create my link')).toBeVisible();
  expect((await request.get(url)).status()).toBe(404);
});

test('a guest exports the data on the device', async ({ app }) => {
  await app.launch('/settings', { guestFollows: ['Emberwake'] });
  await app.waitUntilStored('catalog', 'Emberwake');

  expect(await exportData(app)).toMatchObject({
    account: null,
    preferences: { region: 'US' },
    follows: [{ title: 'Emberwake' }],
  });
});

test('a member exports the account', async ({ app }) => {
  const { email } = await app.launchAsMember('/settings', { follows: ['Björk'] });

  expect(await exportData(app)).toMatchObject({
    account: { email },
    preferences: { notifyHourLocal: 9 },
    follows: [{ title: 'Björk' }],
  });
});

test('sign-out clears the device and keeps the account', async ({ app, api }) => {
  const member = await app.launchAsMember('/settings', { follows: ['Emberwake'] });

  await app.tapButton('Sign out');
  await app.tapButton('Sign out', app.sheet);

  await app.selectTab('Feed');
  await expect(app.getHeading(EMPTY_FEED)).toBeVisible();
  await expect(member.exportAccount()).rejects.toThrow('401');
  expect(await (await api.signIn(member.email)).listFollowedTitles()).toEqual(['Emberwake']);
});

test('sign-out warns of an unsent change', async ({ app }) => {
  await app.launchAsMember('/search');
  await app.network.abortRequests('/follows');
  await app.followFromSearch('Emberwake');
  await app.selectTab('Settings');

  await app.tapButton('Sign out');

  await expect(app.sheet).toContainText('1 change hasn’t reached your account yet.');
  await expect(app.getButton('Sign out anyway')).toBeVisible();
});

test("deletion removes a member's account and local data", async ({ app, api }) => {
  const member = await app.launchAsMember('/settings', { follows: ['Emberwake'] });

  await app.tapButton('Delete my data');
  await app.tapButton('Delete everything');

  await expect(app.getText('Guest')).toBeVisible();
  // The toast slides in across the tab bar. A trial tap waits until it has stopped.
  await app.toast.tap({ trial: true });
  await app.selectTab('Feed');
  await expect(app.getHeading(EMPTY_FEED)).toBeVisible();
  const newMember = await api.signIn(member.email);
  expect(newMember.session.user.id).not.toBe(member.session.user.id);
});

test("deletion leaves no trace of a guest's follows in storage", async ({ app, page }) => {
  await app.launch('/settings', { guestFollows: ['Emberwake'] });
  await app.waitUntilStored('catalog', 'Emberwake');

  await app.tapButton('Delete my data');
  await app.tapButton('Delete everything');

  await expect(app.toast).toContainText('Your data is deleted');
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(/emberwake/i);
});
