import type { AppDriver } from './support/appDriver';
import { expect, test } from './support/fixtures';
import { getLocalTime, TEN_MOVIES } from './support/sampleCatalog';
import { createUniqueEmail } from './support/serverApi';

async function openProviderPage(app: AppDriver) {
  const [providerPage] = await Promise.all([
    app.page.waitForEvent('popup'),
    app.tapButton('Continue with Test Provider'),
  ]);
  return providerPage;
}

async function signInAtProvider(app: AppDriver, email: string) {
  const providerPage = await openProviderPage(app);
  await providerPage.getByLabel('Email').fill(email);
  await providerPage.getByRole('button', { name: 'Continue' }).tap();
}

test('a padded, mixed-case address and a pasted code reach the account', async ({
  app,
  api,
  page,
}) => {
  const { email } = await api.createMember({ follows: ['Emberwake'] });
  await app.launch('/settings');
  await app.tapButton('Sign in');
  await app.requestSignInCode(` ${email.toUpperCase()} `);
  const code = await api.readEmailCode(email);

  await app.getField('Sign-in code').focus();
  await page.keyboard.insertText(`${code.slice(0, 3)} ${code.slice(3)}`);

  await expect(app.getText(email)).toBeVisible();
  await app.selectTab('Feed');
  await expect(app.getRow('Emberwake')).toBeVisible();
});

test('a wrong code shows an error, and the right one can be typed over it', async ({
  app,
  api,
}) => {
  const email = createUniqueEmail();
  await app.launch('/sign-in');
  await app.requestSignInCode(email);
  const code = await api.readEmailCode(email);

  await app.getField('Sign-in code').fill(code === '000000' ? '111111' : '000000');
  await expect(app.alert).toContainText('That code is wrong or has expired.');
  await app.getField('Sign-in code').pressSequentially(code);

  await app.selectTab('Settings');
  await expect(app.getText(email)).toBeVisible();
});

test('without the server, sign-in shows an error and the guest keeps browsing', async ({ app }) => {
  await app.launch('/sign-in', { guestFollows: ['Emberwake'] });
  await app.waitUntilStored('catalog', 'Emberwake');
  await app.network.abortRequests();

  await app.submitField('Email', 'sam@example.com');

  await expect(app.alert).toContainText('Can’t reach Dueout.');
  await app.tapButton('Keep browsing');
  await expect(app.getRow('Emberwake')).toBeVisible();
});

test("a guest's follows merge into the account", async ({ app, api }) => {
  const member = await api.createMember({ follows: ['Porch Light'] });
  await app.launch('/search');
  await app.followFromSearch('Emberwake');
  await app.selectTab('Settings');
  await app.tapButton('Sign in');

  await app.signIn(member.email);

  await expect.poll(() => member.listFollowedTitles()).toEqual(['Emberwake', 'Porch Light']);
  await app.selectTab('Feed');
  await expect(app.getRow('Emberwake')).toBeVisible();
  await expect(app.getRow('Porch Light')).toBeVisible();
});

test('a merge over the limit adds the oldest follows and lists the rest', async ({ app, api }) => {
  const accountTitles = TEN_MOVIES.slice(2);
  const member = await api.createMember({ follows: accountTitles });
  const guestFollows = ['Up', 'Salt Meridian', 'Dust Psalm', 'Forty Fathoms'].map(
    (title, index) => ({ title, createdAt: getLocalTime(-1, index).toISOString() }),
  );
  await app.launch('/sign-in', { guestFollows });

  await app.signIn(member.email);

  await expect(app.getText('2 follows are waiting for room')).toBeVisible();
  await app.tapButton('Review');
  await expect(app.getRow('Dust Psalm')).toBeVisible();
  await expect(app.getRow('Forty Fathoms')).toBeVisible();
  expect(await member.listFollowedTitles()).toEqual(
    [...accountTitles, 'Up', 'Salt Meridian'].sort(),
  );
});

test('a follow that waits for room is added after an unfollow', async ({ app, api }) => {
  const member = await api.createMember({ follows: TEN_MOVIES });
  await app.launch('/sign-in', { guestFollows: ['Dust Psalm'] });
  await app.signIn(member.email);
  await expect(app.getText('1 follow is waiting for room')).toBeVisible();
  await app.selectTab('Collection');
  await app.tapRow('Movies');

  await app.chooseMenuAction('1917', 'Unfollow');

  await expect(app.getText('1 follow is waiting for room')).toBeHidden();
  await expect.poll(() => member.listFollowedTitles()).toContain('Dust Psalm');
});

test('an ended session keeps the data and resumes after sign-in', async ({ app }) => {
  const member = await app.launchAsMember('/', { follows: ['Emberwake'] });
  await member.sendRequest('DELETE', '/auth/session');
  await expect(app.getText('Sign in again to keep syncing')).toBeVisible();
  await expect(app.getRow('Emberwake')).toBeVisible();

  await app.tapButton('Sign in');
  await app.signIn(member.email);

  await expect(app.getRow('Emberwake')).toBeVisible();
  await expect(app.getText('Sign in again to keep syncing')).toBeHidden();
});

test.describe('social sign-in', () => {
  test.beforeEach(async ({ app }) => {
    await app.launch('/settings');
    await app.tapButton('Sign in');
  });

  test('creates an account', async ({ app }) => {
    await signInAtProvider(app, createUniqueEmail());

    await expect(app.getText('Synced just now')).toBeVisible();
  });

  test('joins an existing account only with the emailed code', async ({ app, api }) => {
    const { email } = await api.createMember({ follows: ['Emberwake'] });

    await signInAtProvider(app, email);
    await expect(app.getText(/already has a Dueout account/)).toBeVisible();
    await app.getField('Sign-in code').fill(await api.readEmailCode(email));

    await app.selectTab('Feed');
    await expect(app.getRow('Emberwake')).toBeVisible();
  });

  test('shows no error when the user cancels', async ({ app }) => {
    const providerPage = await openProviderPage(app);

    await providerPage.getByRole('button', { name: 'Cancel' }).tap();

    await expect(app.getButton(/^Continue with/)).toHaveAttribute('aria-busy', 'false');
    await expect(app.alert).toBeHidden();
  });
});
