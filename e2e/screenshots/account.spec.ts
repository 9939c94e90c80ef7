import { test } from './fixtures';
import { getLocalTime, TEN_MOVIES } from '../support/sampleCatalog';
import { createUniqueEmail } from '../support/serverApi';

test('sign-in', async ({ app, captureScreen }) => {
  await app.launch('/sign-in', { guestFollows: TEN_MOVIES.slice(0, 7) });
  await captureScreen('sign-in', app.getButton('Continue with Test Provider'));
  await app.getField('Email').fill('sam@');
  await app.tapButton('Email me a code');
  await captureScreen('sign-in-invalid-email', app.alert);
  await app.requestSignInCode(createUniqueEmail());
  await app.getField('Sign-in code').fill('481');
  await captureScreen('sign-in-code', app.getHeading('Check your email'));
  await app.network.failRequests('/auth/email/session', 400, 'invalid_code');
  await app.getField('Sign-in code').fill('481516');
  await captureScreen('sign-in-wrong-code', app.alert);
});

test('paywall: limit and results', async ({ app, captureScreen }) => {
  await app.launchAsMember('/search', { follows: TEN_MOVIES });
  await app.followFromSearch('Dune');
  await captureScreen('paywall', app.getButton(/^Get Premium/));
  for (const [result, expectedText] of [
    ['Cancel', /^Purchase canceled/],
    ['Failure', /^That didn’t go through/],
    ['Expired', /^Your subscription has expired/],
    ['Success', /^Premium is on/],
  ] as const) {
    await app.tapButton(/^Get Premium/);
    await app.tapButton(result);
    await captureScreen(`paywall-${result.toLowerCase()}`, app.getText(expectedText));
  }
});

test('paywall: no offer', async ({ app, captureScreen }) => {
  await app.launch('/paywall', { previewOptions: { offer: 'none' } });
  await captureScreen('paywall-no-offer', app.getText('Purchases are unavailable'));
});

test('subscription', async ({ app, captureScreen }) => {
  const member = await app.launchAsMember('/subscription');
  await captureScreen('subscription-free', app.getHeading('You’re on the free plan'));
  await member.setPremiumExpiry(getLocalTime(365));
  await app.tapButton('Restore purchase');
  await captureScreen('subscription-premium', app.getText('Your purchase is confirmed.'));
  await member.setPremiumExpiry(getLocalTime(-3));
  await app.tapButton('Restore purchase');
  await captureScreen('subscription-expired', app.alert);
});

test('rejected-follows', async ({ app, api, captureScreen }) => {
  const member = await api.createMember({ follows: [...TEN_MOVIES, 'Emberwake', 'Porch Light'] });
  const guestFollows = ['Salt Meridian', 'Mei Harakawa'];
  await app.launch('/sign-in', { guestFollows });
  await app.signIn(member.email);
  await captureScreen('rejected-follows-banner', app.getRow('Emberwake'));
  await app.tapButton('Review');
  await captureScreen('rejected-follows', app.getButton('Dismiss Salt Meridian'));
  for (const title of guestFollows) await app.tapButton(`Dismiss ${title}`);
  await captureScreen('rejected-follows-empty', app.getHeading('Nothing is waiting'));
});
