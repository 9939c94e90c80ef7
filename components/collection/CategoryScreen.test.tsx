import { fireEvent, screen, within } from '@testing-library/react-native';
import { LayoutAnimation } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { prepareServices } from '@/test/components/preparedServices';
import { enterText, pressButton, pressTab, renderApp } from '@/test/components/renderApp';
import { listTextsRenderedBy } from '@/test/components/renderTracking';
import { importPerson, importTitle, importTitles } from '@/test/serverClient';

const MENU_BUTTON_NAME = /^More actions for/;

async function renderMovies(role, entries) {
  await renderApp({ url: '/category/movie', services: await prepareServices(role, entries) });
}

/** The gesture itself runs on the UI thread, which Jest does not have. */
function swipeRow(title: string) {
  fireEvent(screen.getByText(title), 'swipeableWillOpen');
}

async function chooseFromMenu(title: string, actionName: string) {
  await pressButton(`More actions for ${title}`);
  await pressButton(actionName);
}

describe('swipe actions', () => {
  function listButtonsRevealedBySwipe(title: string) {
    const previousLabels = listButtonLabels();
    swipeRow(title);
    return listButtonLabels().filter((label) => !previousLabels.includes(label));
  }

  function listButtonLabels(container = screen) {
    return container
      .getAllByRole('button')
      .map((button) => within(button).queryAllByText(/./)[0]?.props.children);
  }

  async function renderCompletedTitle() {
    await renderMovies('premium', [await importTitle({ title: 'Row' })]);
    await chooseFromMenu('Row', 'Complete');
    await pressTab('Completed 1');
  }

  describe.each([
    [
      'a title',
      async () => renderMovies('guest', [await importTitle({ title: 'Row' })]),
      ['Complete', 'Hide', 'Unfollow'],
    ],
    [
      'a person',
      async () => renderMovies('guest', [await importPerson('actor', 'Row')]),
      ['Hide', 'Unfollow'],
    ],
    ['a completed title', renderCompletedTitle, ['Restore', 'Unfollow']],
  ])('of %s', (_, renderRow, expectedActions) => {
    it('reach screen readers only after a swipe', async () => {
      await renderRow();

      expect(listButtonsRevealedBySwipe('Row')).toEqual(expectedActions);
    });

    it('are all in the menu', async () => {
      await renderRow();

      await pressButton(MENU_BUTTON_NAME);

      expect(listButtonLabels(within(screen.getByLabelText('Row')))).toEqual(
        expect.arrayContaining(expectedActions),
      );
    });
  });

  it('open the Paywall when a free member chooses Hide', async () => {
    await renderMovies('free', [await importTitle()]);
    swipeRow('Test Title');

    await pressButton('Hide');

    expect(screen.getByText('Hiding titles is part of Premium.')).toBeOnTheScreen();
  });
});

describe('the list', () => {
  function importTwoMovies() {
    return importTitles([{ title: 'Amélie' }, { title: 'Brazil' }]);
  }

  it('renders only the changed row again', async () => {
    await renderMovies('premium', await importTwoMovies());

    const actual = await listTextsRenderedBy(() => chooseFromMenu('Amélie', 'Mute'));

    expect(actual).toContain('Amélie');
    expect(actual).not.toContain('Brazil');
  });

  it.each([
    ['animates a removal', false, 1],
    ['does not animate a removal with reduced motion', true, 0],
  ])('%s', async (_, isMotionReduced, expectedCallCount) => {
    jest.mocked(useReducedMotion).mockReturnValue(isMotionReduced);
    const configureNext = jest.spyOn(LayoutAnimation, 'configureNext').mockImplementation();
    await renderMovies('guest', await importTwoMovies());

    await chooseFromMenu('Amélie', 'Unfollow');

    expect(configureNext).toHaveBeenCalledTimes(expectedCallCount);
  });

  it('filters by text without accents', async () => {
    await renderMovies('guest', await importTwoMovies());

    await enterText('Filter movies', 'amelie');

    expect(screen.getByLabelText(MENU_BUTTON_NAME)).toHaveAccessibleName('More actions for Amélie');
  });

  it('says when the filter matches nothing', async () => {
    await renderMovies('guest', await importTwoMovies());

    await enterText('Filter movies', 'casablanca');

    expect(screen.getByText('Nothing here matches “casablanca”.')).toBeOnTheScreen();
  });
});
