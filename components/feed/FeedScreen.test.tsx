import { screen } from '@testing-library/react-native';

import { SYNC_INTERVAL_MS } from '@/constants/limits';
import { prepareServices } from '@/test/components/preparedServices';
import {
  advanceTime,
  pressButton,
  pressElement,
  pressTab,
  renderApp,
} from '@/test/components/renderApp';
import { setAppState } from '@/test/components/systemEvents';
import { importMovies, importTitle, importTitles } from '@/test/serverClient';
import { createDevice, createMemberDevice, followEntries, signIn } from '@/test/testDevice';
import { createTestServices } from '@/test/testServices';

const NOW = new Date(2027, 2, 17, 12);

describe('releases', () => {
  async function renderFeed() {
    const titles = await importTitles([
      { title: 'Past Book', type: 'book', releaseDate: '2027-03-16' },
      { title: 'New Album', type: 'album', releaseDate: '2027-03-17' },
      { title: 'Next Game', type: 'game', releaseDate: '2027-03-20' },
      { title: 'June Movie', releaseDate: '2027-06-01', releaseDatePrecision: 'month' },
    ]);
    await renderApp({
      services: await prepareServices('guest', titles),
      now: NOW,
    });
  }

  function listHeadings() {
    return screen.getAllByRole('heading').map((heading) => heading.props.children);
  }

  it('groups the upcoming ones by period', async () => {
    await renderFeed();

    expect(listHeadings()).toEqual(['Feed', 'Out today', 'Next 7 days', 'Coming later']);
  });

  it('lists the past ones under Recent', async () => {
    await renderFeed();

    await pressTab('Recent');

    expect(screen.getByRole('button', { name: /Past Book/ })).toBeOnTheScreen();
  });

  it('opens Detail from a row', async () => {
    await renderFeed();

    await pressButton(/Next Game/);

    expect(screen.getByText('Mar 20 · in 3 days')).toBeOnTheScreen();
  });

  it('says when the feed types hide them all', async () => {
    await renderApp({
      url: '/settings',
      services: await prepareServices('guest', await importMovies(1)),
    });
    await pressElement(screen.getByRole('switch', { name: 'Movies' }));

    await pressTab('Feed');

    expect(listHeadings()).toContain('Your releases are filtered out');
  });
});

describe('polling', () => {
  async function renderMemberFeed() {
    const services = await prepareServices('free', await importMovies(2));
    const app = await renderApp({ services, now: NOW });
    app.onCommit.mockClear();
    services.network.requests.length = 0;
    return app;
  }

  it('renders nothing when nothing changed', async () => {
    const { services, onCommit } = await renderMemberFeed();

    await advanceTime(SYNC_INTERVAL_MS);

    expect(services.network.requests).toEqual(['GET /sync']);
    expect(onCommit).not.toHaveBeenCalled();
  });

  it('stops in the background', async () => {
    const { services } = await renderMemberFeed();
    await setAppState('background');

    await advanceTime(SYNC_INTERVAL_MS);

    expect(services.network.requests).toEqual([]);
  });
});

describe('the storage banner', () => {
  const MESSAGE = /^Changes aren’t saved/;

  async function followWithFullStorage() {
    const { services } = await renderApp({ url: '/title/film%3A438631' });
    services.storage.capacityBytes = 0;
    await pressButton('Follow Dune');
    await pressButton('Back');
    return services;
  }

  it('shows when a follow cannot be saved', async () => {
    await followWithFullStorage();

    expect(screen.getByText(MESSAGE)).toBeOnTheScreen();
  });

  it('disappears after a successful retry', async () => {
    const services = await followWithFullStorage();
    services.storage.capacityBytes = Infinity;

    await pressButton('Try again');

    expect(screen.queryByText(MESSAGE)).not.toBeOnTheScreen();
  });
});

describe('the corrupt data banner', () => {
  it('shows when the saved follows cannot be parsed', async () => {
    const services = createTestServices();
    services.storage.valuesByKey.set('dueout/follows/0', '{"version":1,"sta');

    await renderApp({ services });

    expect(screen.getByText(/^Some saved data was damaged/)).toBeOnTheScreen();
  });
});

describe('the expired session banner', () => {
  async function launchWithRevokedSession() {
    const services = await prepareServices('free', [await importTitle()]);
    await services.server.http.delete('/auth/session');
    await renderApp({ services });
  }

  it('shows above the saved releases', async () => {
    await launchWithRevokedSession();

    expect(screen.getByText('Sign in again to keep syncing')).toBeOnTheScreen();
    expect(screen.getByText('Test Title')).toBeOnTheScreen();
  });

  it('opens sign-in with the address filled in', async () => {
    await launchWithRevokedSession();

    await pressButton('Sign in');

    expect(screen.getByLabelText('Email')).toHaveDisplayValue(/@example\.com$/);
  });
});

describe('the banner of follows over the limit', () => {
  it('opens their list', async () => {
    const memberDevice = await createMemberDevice();
    await followEntries(memberDevice, await importMovies(10));
    const guestDevice = await createDevice();
    await followEntries(guestDevice, [await importTitle({ title: 'Eleventh Movie' })]);
    await signIn(guestDevice, memberDevice.email);
    await renderApp({ services: guestDevice.services });

    await pressButton('Review');

    expect(screen.getByRole('button', { name: 'Dismiss Eleventh Movie' })).toBeOnTheScreen();
  });
});

describe('the notification permission', () => {
  const MESSAGE = 'Notifications are off for Dueout';

  async function renderUnfollowedTitle(permission) {
    const services = createTestServices({ permission });
    jest.spyOn(services.pushGateway, 'requestPermission');
    await renderApp({ services, url: '/title/film%3A438631' });
    return services;
  }

  async function renderFeedAfterDenial() {
    const services = await renderUnfollowedTitle('denied');
    await pressButton('Follow Dune');
    await pressButton('Back');
    return services;
  }

  it('is not requested at launch', async () => {
    const { pushGateway } = await renderUnfollowedTitle('undetermined');

    expect(pushGateway.requestPermission).not.toHaveBeenCalled();
  });

  it('is requested after the first follow', async () => {
    const { pushGateway } = await renderUnfollowedTitle('undetermined');

    await pressButton('Follow Dune');

    expect(pushGateway.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('shows a banner that opens system settings when denied', async () => {
    const { systemUi } = await renderFeedAfterDenial();

    await pressButton('Open Settings');

    expect(screen.getByText(MESSAGE)).toBeOnTheScreen();
    expect(systemUi.openAppSettings).toHaveBeenCalled();
  });

  it('is read again on returning from system settings', async () => {
    const { pushGateway } = await renderFeedAfterDenial();
    await setAppState('background');
    pushGateway.setPermission('granted');

    await setAppState('active');

    expect(screen.queryByText(MESSAGE)).not.toBeOnTheScreen();
  });
});
