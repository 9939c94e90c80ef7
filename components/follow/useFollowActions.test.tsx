import { screen } from '@testing-library/react-native';

import { selectRejectedFollows } from '@/store/slices/queueSlice';
import { pressButton, renderApp } from '@/test/components/renderApp';
import { buildAuthorization, importMovies, importTitle, serverClient } from '@/test/serverClient';
import { createMemberDevice, followEntries } from '@/test/testDevice';

describe('a follow that the server answers with 402', () => {
  /** Opens a movie on a device that knows of 9 movie follows while the server has 10. */
  async function renderOutdatedDevice() {
    const [lastMovie, ...knownMovies] = await importMovies(10);
    const { id } = await importTitle({ title: 'Eleventh Movie' });
    const device = await createMemberDevice();
    await followEntries(device, knownMovies);
    const app = await renderApp({ services: device.services, url: `/title/${id}` });

    await serverClient.post(
      '/follows',
      {
        targetKind: 'item',
        targetId: lastMovie.id,
        category: 'movie',
        state: 'active',
        notify: true,
        updatedAt: new Date(),
      },
      buildAuthorization(device.services.server.sessionToken),
    );
    return app;
  }

  it('opens the Paywall', async () => {
    await renderOutdatedDevice();

    await pressButton('Follow Eleventh Movie');

    expect(screen.getByText('You’ve used all 10 free movie follows.')).toBeOnTheScreen();
  });

  it('is not kept as a rejected follow', async () => {
    const { store } = await renderOutdatedDevice();

    await pressButton('Follow Eleventh Movie');

    expect(selectRejectedFollows(store.getState())).toEqual([]);
  });
});
