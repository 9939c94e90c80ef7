import { expect, test } from './support/fixtures';
import { listScheduledNotifications, listScheduledTitles } from './support/notifications';
import { getDetailPath, getLocalTime } from './support/sampleCatalog';

const PERMISSION_BANNER = 'Notifications are off for Dueout';

test('a denied permission shows the banner, and nothing is registered', async ({ app, page }) => {
  const previewOptions = { notifications: 'denied' };
  const member = await app.launchAsMember('/search', { previewOptions });

  await app.followFromSearch('Emberwake');

  await app.selectTab('Settings');
  await expect(app.getText(PERMISSION_BANNER)).toBeVisible();
  await expect(app.getText('Synced just now')).toBeVisible();
  expect(await member.hasRemotePush()).toBe(false);
  expect(await listScheduledTitles(page)).toEqual([]);
});

test('a permission granted in system settings takes effect on return', async ({ app, page }) => {
  await app.launch(getDetailPath('Emberwake'), { previewOptions: { notifications: 'denied' } });
  await app.tapButton('Follow Emberwake');
  await app.tapButton('Back');

  await app.tapButton('Open Settings');
  await app.tapButton('Allow');

  await expect.poll(() => listScheduledTitles(page)).toEqual(['Out today: Emberwake']);
  await expect(app.getText(PERMISSION_BANNER)).toBeHidden();
});

test('a tap that starts the app opens Detail, and Back leads to Feed', async ({ app }) => {
  const query = new URLSearchParams({ launchNotification: 'dueout://title/sample%3Aemberwake' });

  await app.launch(`/?${query}`);

  await expect(app.getDetailTitle('Emberwake')).toBeVisible();
  await app.tapButton('Back');
  await expect(app.getHeading('Feed')).toBeVisible();
});

test('a new hour moves the scheduled notification and syncs', async ({ app, page }) => {
  const member = await app.launchAsMember('/notifications', {
    follows: ['Emberwake'],
    previewOptions: { remotePush: 'off' },
  });

  await app.tapRow('Time 9 AM');
  await page.getByRole('radio', { name: '6 PM' }).tap();

  await expect(app.getRow('Time 6 PM')).toBeVisible();
  await expect
    .poll(() => listScheduledNotifications(page))
    .toMatchObject([{ timeMs: getLocalTime(1, 18).getTime() }]);
  await expect.poll(() => member.getPreferences()).toMatchObject({ notifyHourLocal: 18 });
});

test('the local schedule is cancelled once the server sends the pushes', async ({
  app,
  api,
  page,
}) => {
  const member = await api.createMember();
  await app.launch('/sign-in', {
    guestFollows: ['Emberwake'],
    previewOptions: { notifications: 'granted' },
  });
  await expect.poll(() => listScheduledTitles(page)).toHaveLength(1);

  await app.signIn(member.email);

  await app.waitUntilStored('session', '"isRemotePushActive":true');
  await expect.poll(() => listScheduledTitles(page)).toEqual([]);
});

test('a title muted on Detail gets no notification and stays in Feed', async ({ app, page }) => {
  await app.launchAsMember(getDetailPath('Emberwake'), {
    isPremium: true,
    follows: ['Emberwake', 'Porch Light'],
    previewOptions: { remotePush: 'off' },
  });

  await app.tapButton('Mute');

  await expect.poll(() => listScheduledTitles(page)).toEqual(['Out today: Porch Light']);
  await app.tapButton('Back');
  await expect(app.getRow('Emberwake')).toContainText('Muted');
});

test('the mute list unmutes a title', async ({ app }) => {
  const member = await app.launchAsMember('/notifications', {
    isPremium: true,
    follows: [{ title: 'Emberwake', notify: false }],
  });
  await app.tapRow('Muted titles and people 1');

  await app.tapButton('Unmute Emberwake');

  await expect(app.getHeading('Nothing is muted')).toBeVisible();
  await expect.poll(() => member.listFollows()).toMatchObject([{ notify: true }]);
});

test('the mute list opens the Paywall for a free member', async ({ app }) => {
  await app.launchAsMember('/notifications');

  await app.tapRow('Muted titles and people');

  await expect(app.getText('Muting is part of Premium.')).toBeVisible();
});
