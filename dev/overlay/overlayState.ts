import { useSyncExternalStore } from 'react';

const BANNER_DURATION_MS = 20_000;

export interface Banner {
  source: string;
  text: string;
  onPress?: () => void;
}

interface Prompt {
  title: string;
  choices: { label: string; onPress: () => void }[];
}

interface OverlayState {
  banner?: Banner;
  prompt?: Prompt;
}

let overlayState: OverlayState = {};
let bannerTimer: ReturnType<typeof setTimeout> | undefined;
const listeners = new Set<() => void>();

function updateOverlay(change: OverlayState) {
  overlayState = { ...overlayState, ...change };
  listeners.forEach((listener) => listener());
}

function subscribeToOverlay(listener: () => void) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function useOverlayState(): OverlayState {
  return useSyncExternalStore(subscribeToOverlay, () => overlayState);
}

export function showBanner(banner: Banner): void {
  updateOverlay({ banner });
  clearTimeout(bannerTimer);
  bannerTimer = setTimeout(hideBanner, BANNER_DURATION_MS);
}

export function hideBanner(): void {
  updateOverlay({ banner: undefined });
}

/** Shows a button for each key of `valuesByLabel`, and resolves to the value of the one pressed. */
export function promptChoice<Value>(
  title: string,
  valuesByLabel: Record<string, Value>,
): Promise<Value> {
  return new Promise((resolve) => {
    const choices = Object.entries(valuesByLabel).map(([label, value]) => ({
      label,
      onPress: () => {
        updateOverlay({ prompt: undefined });
        resolve(value);
      },
    }));
    updateOverlay({ prompt: { title, choices } });
  });
}
