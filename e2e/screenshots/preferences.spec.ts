import { scrollDown, test } from './fixtures';

test('settings: guest', async ({ app, captureScreen }) => {
  await app.launch('/settings');
  await captureScreen('settings-guest', app.getButton('Sign in'));
  await app.tapRow('Add to your calendar app');
  await captureScreen('calendar-link-guest', app.getButton('Sign in to get your link'));
});

test('settings: member', async ({ app, page, context, launchAsLogin, captureScreen }) => {
  await launchAsLogin('premium', '/settings');
  await captureScreen('settings', app.getText('Synced just now'));
  await context.setOffline(true);
  await captureScreen('settings-offline', app.getText('Offline'));
  await scrollDown(page);
  await captureScreen('settings-scrolled', app.getButton('Delete my data'));
  await app.tapButton('Sign out');
  await captureScreen('settings-sign-out-sheet', app.sheet);
  await app.tapButton('Cancel');
  await app.tapButton('Delete my data');
  await captureScreen('settings-delete-sheet', app.getButton('Delete everything'));
});

test('notifications: premium', async ({ app, launchAsLogin, captureScreen }) => {
  await launchAsLogin('premium', '/notifications');
  await captureScreen('notifications', app.getRow('Muted titles and people 2'));
  await app.tapRow('Muted titles and people');
  await captureScreen('notifications-mute-list', app.getRow('Getaway Weather'));
  await app.tapButton('Back');
  await app.tapRow('Time');
  await captureScreen('notifications-hour-sheet', app.sheet);
});

test('notifications: denied', async ({ app, page, captureScreen }) => {
  await app.launch('/notifications', { previewOptions: { notifications: 'denied' } });
  await app.tapButton('Turn on');
  await captureScreen('notifications-denied', app.getButton('Open Settings'));
  await page.goto('/muted');
  await captureScreen('notifications-mute-list-empty', app.getHeading('Nothing is muted'));
});

test('region, appearance', async ({ app, page, captureScreen }) => {
  await app.launch('/settings');
  await app.tapRow('Appearance');
  await captureScreen('appearance', page.getByRole('radio'));
  await app.tapButton('Back');
  await app.tapRow('Region');
  await captureScreen('region', page.getByRole('radio'));
  await app.enterSearchText('united');
  await captureScreen('region-filtered', app.getText('United Kingdom'));
  await app.enterSearchText('zzqx');
  await captureScreen('region-no-matches', app.getHeading('No matches'));
});

test('feedback', async ({ app, captureScreen }) => {
  await app.launch('/settings');
  await app.tapRow('Send Feedback');
  await captureScreen('feedback', app.getField('Your message'));
  await app.getField('Your message').fill('The date of Porch Light is a week off in Canada.');
  const restoreRequests = await app.network.abortRequests('/feedback');
  await app.tapButton('Send');
  await captureScreen('feedback-error', app.alert);
  await restoreRequests();
  await app.tapButton('Send');
  await captureScreen('feedback-sent-toast', app.toast);
});

test('calendar-link', async ({ app, captureScreen }) => {
  const restoreRequests = await app.network.abortRequests('/account/calendar-feed');
  await app.launchAsMember('/calendar-feed');
  await captureScreen('calendar-link-error', app.alert);
  await restoreRequests();
  await app.tapButton('Try again');
  await captureScreen('calendar-link-none', app.getButton('Create my link'));
  await app.tapButton('Create my link');
  await captureScreen('calendar-link', app.getButton('Copy link'));
  await app.tapButton('Revoke link');
  await captureScreen('calendar-link-revoke-sheet', app.sheet);
});
