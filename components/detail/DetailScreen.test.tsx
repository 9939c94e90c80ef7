import { fireEvent, screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import { prepareServices } from '@/test/components/preparedServices';
import {
  pressButton,
  pressElement,
  pressTab,
  renderApp,
  runAndSettle,
  TABLET_WINDOW,
} from '@/test/components/renderApp';
import { pressAndroidBackButton, setAirplaneMode } from '@/test/components/systemEvents';
import { importPerson, importTitle } from '@/test/serverClient';
import { createTestServices } from '@/test/testServices';

import { openExternalPage } from './openExternalPage';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => {}) }));

const LONG_TITLE = 'A Very Long Title '.repeat(7).slice(0, 120);

function renderDetail({ id, type }, options = {}) {
  const routeName = type === 'person' ? 'person' : 'title';
  return renderApp({ url: `/${routeName}/${encodeURIComponent(id)}`, ...options });
}

describe('the title', () => {
  it('shrinks to fit 2 lines', async () => {
    await renderDetail(await importTitle({ title: LONG_TITLE }));

    expect(screen.getByText(LONG_TITLE).props).toMatchObject({
      adjustsFontSizeToFit: true,
      numberOfLines: 2,
    });
  });

  // React Native ignores minimumFontScale, and would shrink the text to 4 points.
  it('is shortened when it could not fit at a readable size', async () => {
    await renderDetail(await importTitle({ title: LONG_TITLE.repeat(4) }));

    expect(screen.getByText(/^A Very Long Title.{100,120}…$/)).toBeOnTheScreen();
  });

  it('opens in full in a sheet', async () => {
    await renderDetail(await importTitle({ title: LONG_TITLE }));

    await pressButton(LONG_TITLE);

    expect(screen.getByLabelText('Full title')).toHaveTextContent(LONG_TITLE, { exact: false });
  });

  it('closes its sheet with Close', async () => {
    await renderDetail(await importTitle({ title: LONG_TITLE }));
    await pressButton(LONG_TITLE);

    await pressButton('Close');

    expect(screen.queryByLabelText('Full title')).not.toBeOnTheScreen();
  });

  it('closes only its sheet with the Android back button or the VoiceOver escape gesture', async () => {
    await renderDetail(await importTitle({ title: LONG_TITLE }));
    await pressButton(LONG_TITLE);

    if (Platform.OS === 'android') await pressAndroidBackButton();
    else fireEvent(screen.getByLabelText('Full title'), 'accessibilityEscape');

    expect(screen.queryByLabelText('Full title')).not.toBeOnTheScreen();
    expect(screen.getByRole('button', { name: LONG_TITLE })).toBeOnTheScreen();
  });
});

describe('links', () => {
  it.each([
    ['movie', ['IMDb', 'TMDB']],
    ['tv', ['IMDb', 'TMDB']],
    ['album', ['Spotify', 'Apple Music', 'Deezer', 'IMDb', 'TMDB']],
    ['game', ['IMDb', 'TMDB']],
    ['book', ['IMDb', 'TMDB']],
  ])('lists the sites for type %s', async (type, expected) => {
    await renderDetail(await importTitle({ type }));

    expect(screen.getAllByRole('link').map((link) => link.props.accessibilityLabel)).toEqual(
      expected,
    );
  });

  it('opens a database page in the in-app browser', async () => {
    await renderDetail(await importTitle({ externalIds: { imdb: 'tt0000001' } }));

    await pressElement(screen.getByRole('link', { name: 'IMDb' }));

    expect(openBrowserAsync).toHaveBeenCalledWith(
      expect.stringMatching(/^https:.*imdb.*tt0000001/),
    );
  });

  it.each(['http://example.com', 'tel:5550100', 'intent://example'])('refuses %s', async (url) => {
    await renderApp();

    await runAndSettle(() => openExternalPage(url));

    expect(openBrowserAsync).not.toHaveBeenCalled();
    expect(screen.getByText('That link couldn’t be opened.')).toBeOnTheScreen();
  });
});

describe('providers', () => {
  it('lists those of the region', async () => {
    await renderDetail(
      await importTitle({ providers: [{ region: 'US', name: 'Reelhouse', offer: 'rent' }] }),
    );

    expect(screen.getByText('Reelhouse')).toBeOnTheScreen();
  });

  it('says when the region has none', async () => {
    await renderDetail(
      await importTitle({ providers: [{ region: 'GB', name: 'Reelhouse', offer: 'rent' }] }),
    );

    expect(screen.getByText('Not streaming in your region')).toBeOnTheScreen();
  });
});

describe('an unsaved title without a connection', () => {
  async function renderOfflineDetail() {
    const services = createTestServices({ networkMode: 'offline' });
    return renderDetail(await importTitle(), { services });
  }

  it('says that it did not load', async () => {
    await renderOfflineDetail();

    expect(screen.getByRole('heading', { name: 'This didn’t load' })).toBeOnTheScreen();
  });

  it('loads on reconnecting', async () => {
    const { services } = await renderOfflineDetail();
    await setAirplaneMode(services, true);

    await setAirplaneMode(services, false);

    expect(screen.getByRole('button', { name: 'Follow Test Title' })).toBeOnTheScreen();
  });
});

describe('a person', () => {
  it('lists their upcoming works on a tablet', async () => {
    const person = await importPerson('director');
    await importTitle({
      title: 'Next Movie',
      credits: [{ personId: person.id, role: 'director' }],
    });

    await renderDetail(person, { window: TABLET_WINDOW });

    expect(screen.getByRole('button', { name: /Next Movie/ })).toBeOnTheScreen();
  });

  it('moves to TV with the category picker', async () => {
    const person = await importPerson('actor');
    await renderDetail(person, { services: await prepareServices('guest', [person]) });

    await pressTab('TV');

    expect(screen.getByText('Actor · counts toward TV')).toBeOnTheScreen();
  });
});
