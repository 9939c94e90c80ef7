import { screen } from '@testing-library/react-native';
import { getCalendars } from 'expo-localization';
import { Linking, Platform } from 'react-native';

import { darkPalette } from '@/constants/colors';
import { prepareServices } from '@/test/components/preparedServices';
import { enterText, pressButton, pressElement, renderApp } from '@/test/components/renderApp';
import { createTestServices } from '@/test/testServices';

describe('the calendar link', () => {
  async function createLink() {
    const app = await renderApp({ url: '/calendar-feed', services: await prepareServices('free') });
    await pressButton('Create my link');
    return app;
  }

  if (Platform.OS === 'ios') {
    it('opens the subscription dialog with a webcal link', async () => {
      jest.mocked(Linking.openURL).mockResolvedValue(true);
      await createLink();

      await pressButton('Subscribe in Calendar');

      expect(Linking.openURL).toHaveBeenCalledWith(expect.stringMatching(/^webcal:\/\//));
    });
  } else {
    it('has no webcal button, which no Android app would handle', async () => {
      await createLink();

      expect(screen.getByRole('button', { name: 'Copy link' })).toBeOnTheScreen();
      expect(screen.queryByRole('button', { name: 'Subscribe in Calendar' })).not.toBeOnTheScreen();
    });
  }

  it('opens in the share sheet', async () => {
    const { services } = await createLink();

    await pressButton('Share link');

    expect(services.systemUi.shareText).toHaveBeenCalledWith(
      expect.stringContaining(services.server.baseUrl),
    );
  });
});

describe('appearance', () => {
  it('applies Dark to the app and to system dialogs', async () => {
    const { services } = await renderApp({ url: '/appearance' });

    await pressElement(screen.getByRole('radio', { name: /^Dark/ }));

    expect(screen.getByRole('heading', { name: 'Appearance' })).toHaveStyle({
      color: darkPalette.text,
    });
    expect(services.systemUi.setColorScheme).toHaveBeenLastCalledWith('dark');
  });
});

describe('the notification hour', () => {
  it.each([
    [true, '18:00'],
    [false, '6 PM'],
  ])('reads, with uses24hourClock %s, as %s', async (uses24hourClock, expected) => {
    jest.mocked(getCalendars).mockReturnValue([{ ...getCalendars()[0], uses24hourClock }]);
    await renderApp({ url: '/notifications' });
    await pressButton('Time');

    await pressElement(screen.getAllByRole('radio')[18]);

    expect(screen.getByRole('button', { name: 'Time' })).toHaveTextContent(expected, {
      exact: false,
    });
  });
});

describe('feedback', () => {
  it('names the minimum length', async () => {
    await renderApp({ url: '/feedback' });
    await enterText('Your message', 'Too short');

    await pressButton('Send');

    expect(screen.getByText('Please write at least 10 characters.')).toBeOnTheScreen();
  });

  it('cannot be sent over the maximum length', async () => {
    await renderApp({ url: '/feedback' });

    await enterText('Your message', 'a'.repeat(2_001));

    expect(screen.getByText('That’s 1 character too long.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('keeps the draft when sending fails', async () => {
    await renderApp({ url: '/feedback', services: createTestServices({ networkMode: 'offline' }) });
    await enterText('Your message', 'A release date is wrong.');

    await pressButton('Send');

    expect(screen.getByText(/Your message is saved\.$/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Your message')).toHaveDisplayValue('A release date is wrong.');
  });
});

describe('the subscription', () => {
  async function openPaywall(services) {
    await renderApp({ url: '/subscription', services });
    await pressButton('See Premium');
  }

  it.each([
    ['success', /^Active until/],
    ['cancelled', /^Purchase canceled/],
    ['failed', /^That didn’t go through/],
    ['expired', /^Your subscription has expired/],
  ])('shows the purchase result "%s"', async (purchaseResult, expectedText) => {
    await openPaywall(await prepareServices('free', [], { purchaseResult }));

    await pressButton(/^Get Premium/);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('offers Restore when purchases are unavailable', async () => {
    const services = createTestServices();
    services.billing.getOffer = async () => null;

    await openPaywall(services);

    expect(screen.getByText('Purchases are unavailable')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Restore purchase' })).toBeEnabled();
  });
});
