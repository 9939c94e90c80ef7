import { screen, within } from '@testing-library/react-native';
import { getCalendars } from 'expo-localization';

import { dotColors } from '@/constants/colors';
import { prepareServices } from '@/test/components/preparedServices';
import { advanceTime, pressButton, renderApp, TABLET_WINDOW } from '@/test/components/renderApp';
import { setAirplaneMode, setAppState } from '@/test/components/systemEvents';
import { importTitles } from '@/test/serverClient';

/** Ten seconds before the end of Wednesday, March 17, in the device's time zone. */
const NOW = new Date(2027, 2, 17, 23, 59, 50);

async function renderCalendar(titleValues: object[] = [], options = {}) {
  const entries = titleValues.length > 0 ? await importTitles(titleValues) : [];
  const services = await prepareServices('guest', entries);
  return renderApp({ url: '/calendar', now: NOW, services, ...options });
}

describe('today', () => {
  it('changes at midnight with the app open', async () => {
    await renderCalendar([{ releaseDate: '2027-03-18' }]);

    await advanceTime(11_000);

    expect(screen.getByRole('button', { name: 'Thursday, March 18, 1 release' })).toBeSelected();
    expect(screen.getByText('Today · 1 release')).toBeOnTheScreen();
  });

  it('leaves a picked day selected at midnight', async () => {
    await renderCalendar();
    await pressButton(/March 25,/);

    await advanceTime(11_000);

    expect(screen.getByRole('button', { name: /March 25,/ })).toBeSelected();
  });

  it('is current on returning from the background', async () => {
    await renderCalendar();
    await setAppState('background');
    jest.setSystemTime(new Date(2027, 3, 2, 8));

    await setAppState('active');

    expect(screen.getByRole('heading', { name: 'Friday, April 2' })).toBeOnTheScreen();
  });
});

describe('the month grid', () => {
  it.each([
    [2, 'Monday, March 1'],
    [7, 'Saturday, February 27'],
    [1, 'Sunday, February 28'],
  ])('starts with firstWeekday %d on %s', async (firstWeekday, expectedDay) => {
    jest.mocked(getCalendars).mockReturnValue([{ ...getCalendars()[0], firstWeekday }]);

    await renderCalendar();

    expect(screen.getAllByLabelText(/no releases$/)[0]).toHaveAccessibleName(
      `${expectedDay}, no releases`,
    );
  });

  it('labels a day with its release count and shows one dot for each media type', async () => {
    await renderCalendar(
      ['book', 'movie', 'movie'].map((type) => ({ type, releaseDate: '2027-03-19' })),
    );

    const day = screen.getByRole('button', { name: 'Friday, March 19, 3 releases' });
    expect(within(day).getAllByTestId(/^dot-/)).toHaveLength(2);
    expect(within(day).getByTestId('dot-movie')).toHaveStyle({ backgroundColor: dotColors.movie });
    expect(within(day).getByTestId('dot-book')).toHaveStyle({ backgroundColor: dotColors.book });
  });

  it('lists a date with month precision under Coming later, without a dot', async () => {
    await renderCalendar([{ releaseDate: '2027-03-01', releaseDatePrecision: 'month' }]);

    expect(screen.getByRole('heading', { name: 'Coming later' })).toBeOnTheScreen();
    expect(screen.queryByTestId(/^dot-/)).not.toBeOnTheScreen();
  });

  it.each([
    ['Previous month', 'February 2027'],
    ['Next month', 'April 2027'],
  ])('moves with %s to %s', async (buttonName, expectedHeading) => {
    await renderCalendar();

    await pressButton(buttonName);

    expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  });
});

describe('the agenda', () => {
  it('leads from an empty day to the next release on a tablet', async () => {
    await renderCalendar([{ releaseDate: '2027-05-07' }], { window: TABLET_WINDOW });

    await pressButton(/^Next up: Test Title/);

    expect(screen.getByRole('heading', { name: 'Friday, May 7' })).toBeOnTheScreen();
  });

  it('shows saved releases and the banner in airplane mode', async () => {
    const { services } = await renderCalendar([{ releaseDate: '2027-03-17' }]);

    await setAirplaneMode(services, true);

    expect(screen.getByText('Offline, showing saved data')).toBeOnTheScreen();
    expect(screen.getByText('Test Title')).toBeOnTheScreen();
  });
});
