import { screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';

import * as appVersion from '@/services/appVersion';
import { prepareServices } from '@/test/components/preparedServices';
import { pressButton, pressTab, renderApp, takeConsoleErrors } from '@/test/components/renderApp';
import { importTitle } from '@/test/serverClient';
import { createTestServices } from '@/test/testServices';

jest.mock('expo-splash-screen');

describe('the splash screen', () => {
  it('stays while the saved state is unread', async () => {
    const services = createTestServices();
    services.storage.getAllKeys = () => new Promise(() => {});

    await renderApp({ services });

    expect(SplashScreen.hide).not.toHaveBeenCalled();
  });

  it('hides once the app is ready', async () => {
    await renderApp();

    expect(SplashScreen.hide).toHaveBeenCalled();
  });
});

describe('a launch that cannot read storage', () => {
  async function launchWithUnreadableStorage() {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    const services = await prepareServices('guest', [await importTitle({ title: 'Saved Movie' })]);
    services.storage.unreadableKeyPattern = /follows/;
    return renderApp({ services });
  }

  it('replaces the splash screen with the error screen', async () => {
    await launchWithUnreadableStorage();

    expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
    expect(SplashScreen.hide).toHaveBeenCalled();
  });

  it('shows the saved follows after a retry', async () => {
    const { services } = await launchWithUnreadableStorage();
    services.storage.unreadableKeyPattern = undefined;

    await pressButton('Try again');

    expect(screen.getByRole('button', { name: /Saved Movie/ })).toBeOnTheScreen();
  });
});

describe('a render error', () => {
  async function crashSettingsScreen() {
    const getAppVersion = jest.spyOn(appVersion, 'getAppVersion').mockImplementation(() => {
      throw new Error('simulated render error');
    });
    await renderApp();
    await pressTab('Settings');
    getAppVersion.mockRestore();
    takeConsoleErrors();
  }

  it('shows the error screen', async () => {
    await crashSettingsScreen();

    expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
  });

  it('returns to a working app after a retry', async () => {
    await crashSettingsScreen();
    await pressButton('Try again');

    await pressTab('Settings');

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });
});
