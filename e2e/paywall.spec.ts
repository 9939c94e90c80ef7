import { expect, test } from './support/fixtures';
import { getLocalTime, TEN_MOVIES } from './support/sampleCatalog';
import { createUniqueEmail } from './support/serverApi';

const PURCHASE_BUTTON = /^Get Premium/;

test('a guest at the limit signs in and purchases, and the follow completes', async ({
  app,
  api,
}) => {
  const email = createUniqueEmail();
  await app.launch('/search', { guestFollows: TEN_MOVIES });
  await app.followFromSearch('Dune: Part Two');

  await app.tapButton(PURCHASE_BUTTON);
  await app.signIn(email);
  await app.tapButton('Success');

  await expect(app.getButton('Following Dune: Part Two')).toBeVisible();
  const member = await api.signIn(email);
  await expect.poll(() => member.listFollowedTitles()).toHaveLength(11);
});

test('a follow that the server refuses with 402 opens the Paywall', async ({ app }) => {
  const member = await app.launchAsMember('/search', { follows: TEN_MOVIES.slice(1) });
  const resumeRequests = await app.network.pauseRequests('/follows');
  await app.followFromSearch('Dune: Part Two');
  await member.saveFollow('Salt Meridian');

  resumeRequests();

  await expect(app.getText('You’ve used all 10 free movie follows.')).toBeVisible();
  expect(await member.listFollowedTitles()).not.toContain('Dune: Part Two');
});

test('a purchase completes the Hide that opened the Paywall', async ({ app }) => {
  const member = await app.launchAsMember('/category/game', { follows: ['Emberwake'] });
  await app.chooseMenuAction('Emberwake', 'Hide');

  await app.tapButton(PURCHASE_BUTTON);
  await app.tapButton('Success');

  await expect(app.getTab('Hidden 1')).toBeVisible();
  await expect.poll(() => member.listFollows()).toMatchObject([{ state: 'hidden' }]);
});

for (const [result, expectedText] of Object.entries({
  Cancel: 'Purchase canceled. You weren’t charged.',
  Failure: 'That didn’t go through, and your plan hasn’t changed. Please try again.',
  Expired: 'Your subscription has expired. Renew it to get Premium back.',
})) {
  test(`the result "${result}" is explained and leaves the tier free`, async ({ app }) => {
    const member = await app.launchAsMember('/paywall');

    await app.tapButton(PURCHASE_BUTTON);
    await app.tapButton(result);

    await expect(app.getText(expectedText)).toBeVisible();
    expect((await member.exportAccount()).account.tier).toBe('free');
  });
}

test('without an offer, the Paywall says so and still offers Restore', async ({ app }) => {
  await app.launchAsMember('/paywall', { previewOptions: { offer: 'none' } });
  await expect(app.getText('Purchases are unavailable')).toBeVisible();

  await app.tapButton('Restore purchase');

  await expect(app.alert).toContainText('We didn’t find a purchase for this account.');
  await expect(app.getButton(PURCHASE_BUTTON)).toBeHidden();
});

test('a guest restores Premium by signing in, and continues to Import', async ({ app, api }) => {
  const member = await api.createMember({ isPremium: true });
  await app.launch('/collection');
  await app.tapButton('Import');
  await expect(app.getText('Imports are part of Premium.')).toBeVisible();

  await app.tapButton('Restore purchase');
  await app.signIn(member.email);

  await expect(app.getCard('Playlist link')).toBeVisible();
  await app.tapButton('Back');
  await expect(app.getHeading('Collection')).toBeVisible();
});

test('Restore in Settings finds a purchase', async ({ app }) => {
  const member = await app.launchAsMember('/settings');
  await app.tapRow('Subscription Free');
  await member.setPremiumExpiry(getLocalTime(30));

  await app.tapButton('Restore purchase');

  await expect(app.getText('Your purchase is confirmed.')).toBeVisible();
  await expect(app.getText(/^Active until/)).toBeVisible();
});
