import { screen } from '@testing-library/react-native';

import { buildTitleLink } from '@/lib/deepLinks';
import { prepareServices } from '@/test/components/preparedServices';
import {
  enterText,
  pressButton,
  pressTab,
  renderApp,
  runAndSettle,
} from '@/test/components/renderApp';
import { createUniqueId, importTitle } from '@/test/serverClient';
import { createTestServices } from '@/test/testServices';

function buildPushMessage({ id, title }) {
  return { title: `Out today: ${title}`, url: buildTitleLink(id) };
}

describe('routes', () => {
  it.each([
    ['/', 'Follow something to fill your feed'],
    ['/calendar', 'Find something to follow'],
    ['/search', 'Movies coming soon'],
    ['/collection', 'Follow books and authors'],
    ['/settings', 'Your follows are on this device only'],
    ['/appearance', 'Matches your device'],
    ['/calendar-feed', 'Sign in to get your link'],
    ['/category/music', 'Nothing followed here yet'],
    ['/feedback', '0 / 2,000'],
    ['/import', 'Fill your calendar in a minute'],
    ['/muted', 'Nothing is muted'],
    ['/notifications', 'Tell me on release day'],
    ['/paywall', 'Get Premium · $14.99 a year'],
    ['/region', 'United States'],
    ['/rejected-follows', 'Nothing is waiting'],
    ['/sign-in', 'Continue with Test Provider'],
    ['/subscription', 'You’re on the free plan'],
  ])('renders %s for a new guest', async (url, expectedText) => {
    await renderApp({ url });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('opens a tab from the tab bar', async () => {
    await renderApp();

    await pressTab('Collection');

    expect(screen.getByRole('heading', { name: 'Collection' })).toBeOnTheScreen();
  });
});

describe('links', () => {
  const addLinkListener = jest.spyOn(jest.requireMock('expo-linking'), 'addEventListener');

  function openLink(url: string) {
    return runAndSettle(() => addLinkListener.mock.lastCall[1]({ url }));
  }

  it.each(['/title/test%3Aabsent', '/title/malformed', '/category/podcasts', '/no/such/route'])(
    'explains that %s leads nowhere',
    async (url) => {
      await renderApp({ url });

      expect(screen.getByRole('heading', { name: 'We couldn’t find that' })).toBeOnTheScreen();
    },
  );

  it.each(['/title/test%3Aabsent', '/no/such/route'])('leads from %s to Search', async (url) => {
    await renderApp({ url });

    await pressButton('Search');

    expect(screen.getByRole('searchbox')).toBeOnTheScreen();
  });

  it('goes back to Feed from a link that launched the app', async () => {
    await renderApp({ url: '/title/film%3A438631' });

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Feed' })).toBeOnTheScreen();
  });

  it('opens a title link while the app runs', async () => {
    await renderApp();

    await openLink(buildTitleLink('film:438631'));

    expect(screen.getByRole('button', { name: 'Follow Dune' })).toBeOnTheScreen();
  });

  // Android delivers a sign-in provider's redirect to the router as well as to the auth session.
  it('keeps the sign-in screen mounted during a provider redirect', async () => {
    await renderApp({ url: '/settings' });
    await pressButton('Sign in');
    await enterText('Email', 'sam@example.com');

    await openLink('dueout://sign-in?code=abc&state=def');

    expect(screen.getByLabelText('Email')).toHaveDisplayValue('sam@example.com');
  });

  it('keeps the Paywall under the sign-in screen during a provider redirect', async () => {
    const { getPathname } = await renderApp({ url: '/collection' });
    await pressButton('Import');
    await pressButton(/^Get Premium/);
    await openLink('dueout://sign-in?code=abc&state=def');

    await pressButton('Close');

    expect(getPathname()).toBe('/paywall');
  });
});

describe('notification taps', () => {
  async function launchFromNotification() {
    const services = createTestServices();
    services.pushGateway.openMessage(buildPushMessage(await importTitle({ title: 'Tapped' })));
    await renderApp({ services });
  }

  it('opens Detail on a cold start', async () => {
    await launchFromNotification();

    expect(screen.getByRole('button', { name: 'Follow Tapped' })).toBeOnTheScreen();
  });

  it('goes back to Feed after a cold start', async () => {
    await launchFromNotification();

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Feed' })).toBeOnTheScreen();
  });

  it.each(['works/OL1W', 'a b?c#d&é', '100%', 'a%20b'])(
    'opens an id that contains "%s"',
    async (text) => {
      const title = await importTitle({ id: createUniqueId() + text, title: 'Tapped' });
      const { services } = await renderApp();

      await runAndSettle(() => services.pushGateway.openMessage(buildPushMessage(title)));

      expect(screen.getByRole('button', { name: 'Follow Tapped' })).toBeOnTheScreen();
    },
  );

  it('closes a sheet that would cover Detail', async () => {
    const title = await importTitle();
    const services = await prepareServices('guest', [title]);
    await renderApp({ services, url: '/settings' });
    await pressButton('Delete my data');

    await runAndSettle(() => services.pushGateway.openMessage(buildPushMessage(title)));

    expect(
      screen.queryByText('Delete everything', { includeHiddenElements: true }),
    ).not.toBeOnTheScreen();
  });
});
