import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';

/** For a screen whose top is dark in both color schemes. */
export function LightStatusBar() {
  return useIsFocused() ? <StatusBar style="light" /> : null;
}
