import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Profiler } from 'react';
import { Dimensions, Platform } from 'react-native';

import { AppProviders } from '@/components/navigation/AppProviders';
import { createAppStore } from '@/store/createAppStore';

import { waitUntilIdle } from '../testDevice';
import { createTestServices, type TestServices } from '../testServices';

const FRAME_DURATION_MS = 16;

const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
export const TABLET_WINDOW = { width: 1180, height: 820, scale: 2, fontScale: 1 };

interface RenderOptions {
  /** Pass those of a test device to launch on what it has stored. A new guest by default. */
  services?: TestServices;
  url?: string;
  /** The device's time at launch. */
  now?: Date;
  window?: typeof PHONE_WINDOW;
}

let activeServices: TestServices;
let consoleError: jest.SpyInstance;

beforeEach(() => {
  jest.clearAllMocks();
  consoleError = jest.spyOn(console, 'error').mockImplementation();
});

afterEach(() => {
  jest.useRealTimers();
  expect(takeConsoleErrors()).toEqual([]);
});

/** Returns and forgets the console.error calls so far. Any that remain fail the test. */
export function takeConsoleErrors() {
  return consoleError.mock.calls.splice(0);
}

/** Launches the real routes against the dev server. Timers are fake from then on: see advanceTime. */
export async function renderApp(options: RenderOptions = {}) {
  const { services = createTestServices(), url = '/', now, window = PHONE_WINDOW } = options;
  activeServices = services;
  Dimensions.set({ window, screen: window });
  jest.useFakeTimers({ now });

  const store = createAppStore(services);
  const onCommit = jest.fn();
  const { getPathname } = renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => (
      <Profiler id="app" onRender={onCommit}>
        <AppProviders services={services} store={store}>
          {children}
        </AppProviders>
      </Profiler>
    ),
  });
  await waitUntilSettled();
  return { services, store, onCommit, getPathname };
}

/** Renders responses and animation frames until a frame starts no request. */
export async function waitUntilSettled() {
  const { network } = activeServices;
  let requestCount: number;
  do {
    requestCount = network.requests.length;
    await act(() => waitUntilIdle({ services: activeServices }));
    await act(() => jest.advanceTimersByTimeAsync(FRAME_DURATION_MS));
  } while (network.requests.length > requestCount);
}

/** Runs an event from outside the app, and renders its consequences. */
export async function runAndSettle(emitEvent: () => unknown) {
  await act(async () => void (await emitEvent()));
  await waitUntilSettled();
}

export function advanceTime(durationMs: number) {
  return runAndSettle(() => jest.advanceTimersByTime(durationMs));
}

export async function pressElement(element) {
  fireEvent.press(element);
  await waitUntilSettled();
}

export function pressButton(name: string | RegExp) {
  return pressElement(screen.getByRole('button', { name }));
}

/** iOS has no tab trait, so a tab is a button there. */
export function pressTab(name: string | RegExp) {
  return pressElement(screen.getByRole(Platform.OS === 'ios' ? 'button' : 'tab', { name }));
}

export async function enterText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await waitUntilSettled();
}
