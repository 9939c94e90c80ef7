import { fireEvent, screen, within } from '@testing-library/react-native';

import { prepareServices } from '@/test/components/preparedServices';
import {
  advanceTime,
  enterText,
  pressButton,
  pressElement,
  renderApp,
} from '@/test/components/renderApp';

async function renderImports(musicLibraryValues = {}) {
  const services = await prepareServices('premium');
  Object.assign(services.musicLibrary, musicLibraryValues);
  await renderApp({ services, url: '/import' });
  return services;
}

function getCard(title: string) {
  // A card comes before the field inside it, which can have the same label.
  return within(screen.getAllByLabelText(title)[0]);
}

/** Presses the card's button, and waits while the server runs the job. */
async function startImport(cardTitle: string) {
  await pressElement(getCard(cardTitle).getByRole('button', { name: /^Find/ }));
  while (screen.queryByRole('button', { busy: true })) await advanceTime(400);
}

describe('the music library card', () => {
  it('has no button in a build without the native module', async () => {
    await renderImports({ isAvailable: false });

    expect(screen.getByText(/can’t read the music library/)).toBeOnTheScreen();
    expect(getCard('Music library').queryByRole('button')).not.toBeOnTheScreen();
  });

  it('explains a denied permission and opens system settings', async () => {
    const { systemUi } = await renderImports({ requestPermission: async () => false });
    await startImport('Music library');

    await pressButton('Open Settings');

    expect(screen.getByText(/^Dueout needs access to your music/)).toBeOnTheScreen();
    expect(systemUi.openAppSettings).toHaveBeenCalled();
  });

  it('shows the progress of a scan', async () => {
    await renderImports();

    await startImport('Music library');

    expect(screen.getByText(/^Reading song 1 of \d+$/)).toBeOnTheScreen();
  });

  it('sends nothing after Cancel', async () => {
    const { network } = await renderImports();
    await startImport('Music library');

    await pressButton('Cancel');
    await advanceTime(1_000);

    expect(getCard('Music library').getByRole('button', { name: 'Find artists' })).not.toBeBusy();
    expect(network.requests).not.toContain('POST /imports');
  });

  it('says when the library has no artists', async () => {
    await renderImports({ listArtistNames: async () => [] });

    await startImport('Music library');

    expect(screen.getByRole('heading', { name: 'No artists found' })).toBeOnTheScreen();
  });
});

describe('the selection', () => {
  async function renderTwoArtists() {
    await renderImports({ listArtistNames: async () => ['Björk', 'Velvet Antenna', 'Zzqxjv'] });
    await startImport('Music library');
  }

  it('checks the new artists and names those that the catalog lacks', async () => {
    await renderTwoArtists();

    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
    expect(screen.getByText('Zzqxjv')).toBeOnTheScreen();
  });

  it('follows only the checked artists', async () => {
    await renderTwoArtists();
    await pressElement(screen.getByRole('checkbox', { name: /Björk/ }));

    await pressButton('Follow selected (1)');

    expect(screen.getByRole('heading', { name: '1 artist added' })).toBeOnTheScreen();
  });
});

describe('the playlist card', () => {
  it('shows its error beside the field', async () => {
    await renderImports();
    fireEvent.changeText(
      screen.getByPlaceholderText(/playlist link$/),
      'https://example.com/album/1',
    );

    await startImport('Playlist link');

    expect(getCard('Playlist link').getByText("That link isn't a playlist")).toBeOnTheScreen();
  });
});

describe('the wishlist card', () => {
  it('shows its error beside the field', async () => {
    await renderImports();
    await enterText('Steam profile', 'zzqxjv');

    await startImport('Game wishlist');

    expect(
      getCard('Game wishlist').getByText('No Steam profile has that ID or name.'),
    ).toBeOnTheScreen();
  });
});
