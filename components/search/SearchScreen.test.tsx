import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { Keyboard } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { prepareServices } from '@/test/components/preparedServices';
import {
  advanceTime,
  enterText,
  pressButton,
  pressTab,
  renderApp,
  runAndSettle,
  waitUntilSettled,
} from '@/test/components/renderApp';
import { listTextsRenderedBy } from '@/test/components/renderTracking';
import { setAirplaneMode } from '@/test/components/systemEvents';
import { importMovies, importTitle } from '@/test/serverClient';

jest.mock('expo-haptics');

const FIELD_LABEL = 'Titles, directors, authors, artists';

async function searchFor(text: string) {
  await enterText(FIELD_LABEL, text);
  await advanceTime(300);
}

async function renderResults(text: string, options = {}) {
  const app = await renderApp({ url: '/search', ...options });
  await searchFor(text);
  return app;
}

describe('typing', () => {
  /** Returns the number of search requests sent by the end of the last pause. */
  async function typeWithPauses(texts: string[], pauseMs: number) {
    const { network } = (await renderApp({ url: '/search' })).services;
    for (const text of texts) {
      fireEvent.changeText(screen.getByLabelText(FIELD_LABEL), text);
      await act(() => jest.advanceTimersByTimeAsync(pauseMs));
    }
    const requestCount = network.requests.filter((request) => request === 'GET /search').length;
    await waitUntilSettled();
    return requestCount;
  }

  it('does not search while each pause is under 300 ms', async () => {
    expect(await typeWithPauses(['du', 'dun', 'dune'], 299)).toBe(0);
  });

  it('searches for 2 characters after 300 ms', async () => {
    expect(await typeWithPauses(['du'], 300)).toBe(1);
  });

  it('does not search for 1 character', async () => {
    expect(await typeWithPauses(['d', ' d ', '🎬'], 300)).toBe(0);
  });
});

describe('results', () => {
  it('says when nothing matches', async () => {
    await renderResults('zzqxjv');

    expect(screen.getByRole('heading', { name: 'No results for “zzqxjv”' })).toBeOnTheScreen();
  });

  it('ignores the slow response to an earlier query', async () => {
    const { services } = await renderApp({ url: '/search' });
    const heldResponse = services.network.holdNextResponse(/GET \/search/);
    await searchFor('dune');
    await searchFor('interstellar');

    await runAndSettle(await heldResponse);

    expect(screen.getByRole('button', { name: 'Follow Interstellar' })).toBeOnTheScreen();
  });

  it.each([
    ['pulses', false, 'infinite'],
    ['is still with reduced motion', true, undefined],
  ])('shows a placeholder that %s', async (_, isMotionReduced, animationIterationCount) => {
    jest.mocked(useReducedMotion).mockReturnValue(isMotionReduced);
    const { services } = await renderApp({ url: '/search' });
    services.network.holdNextResponse(/GET \/search/);

    await searchFor('dune');

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toHaveStyle({
      animationIterationCount,
    });
  });

  it('searches saved titles offline', async () => {
    const services = await prepareServices('guest', [await importTitle({ title: 'Saved Movie' })]);
    await renderApp({ url: '/search', services });
    await setAirplaneMode(services, true);

    await searchFor('saved');

    expect(screen.getByText('Search needs a connection')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Following Saved Movie' })).toBeOnTheScreen();
  });

  it.each([
    ['Games', 'Games coming soon'],
    ['People', 'People with new work coming'],
  ])('browses %s without a query', async (filterName, expectedHeading) => {
    await renderApp({ url: '/search' });

    await pressTab(filterName);

    expect(screen.getByRole('heading', { name: /coming/ })).toHaveTextContent(expectedHeading);
  });
});

describe('following', () => {
  it('gives haptic feedback', async () => {
    await renderResults('dune');

    await pressButton('Follow Dune: Part Two');

    expect(Haptics.impactAsync).toHaveBeenCalledTimes(1);
  });

  it('opens the Paywall without haptic feedback at the limit', async () => {
    await renderResults('dune', {
      services: await prepareServices('guest', await importMovies(10)),
    });

    await pressButton('Follow Dune: Part Two');

    expect(screen.getByText('You’ve used all 10 free movie follows.')).toBeOnTheScreen();
    expect(Haptics.impactAsync).not.toHaveBeenCalled();
  });

  it('renders only the pressed toggle again', async () => {
    await renderResults('dune');

    const actual = await listTextsRenderedBy(() => pressButton('Follow Dune: Part Two'));

    expect(actual).toEqual(['Following']);
  });
});

describe('unfollowing', () => {
  async function renderFollowedResult() {
    await renderResults('dune');
    await pressButton('Follow Dune: Part Two');
  }

  it('can be undone from the toast', async () => {
    await renderFollowedResult();
    await pressButton('Following Dune: Part Two');

    await pressButton('Undo');

    expect(screen.getByRole('button', { name: 'Following Dune: Part Two' })).toBeOnTheScreen();
  });

  it('dismisses the keyboard, which would cover the toast on Android', async () => {
    await renderFollowedResult();
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    await pressButton('Following Dune: Part Two');

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  it('keeps a press on Undo when the swipe gesture of the toast requests the touch', async () => {
    await renderFollowedResult();
    await pressButton('Following Dune: Part Two');

    const isTouchReleased = screen
      .getByRole('button', { name: 'Undo' })
      .props.onResponderTerminationRequest();

    expect(isTouchReleased).toBe(false);
  });
});
