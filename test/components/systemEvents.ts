import NetInfo from '@react-native-community/netinfo';
import { AppState, type AppStateStatus, DeviceEventEmitter } from 'react-native';

import type { TestServices } from '../testServices';
import { runAndSettle } from './renderApp';

export function setAppState(state: AppStateStatus) {
  return runAndSettle(() => {
    for (const [eventName, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
      if (eventName === 'change') listener(state);
    }
  });
}

export function setAirplaneMode({ network }: TestServices, isEnabled: boolean) {
  network.setMode(isEnabled ? 'offline' : 'online');
  return runAndSettle(() => {
    for (const [listener] of jest.mocked(NetInfo.addEventListener).mock.calls) {
      listener({ isConnected: !isEnabled });
    }
  });
}

export function pressAndroidBackButton() {
  return runAndSettle(() => DeviceEventEmitter.emit('hardwareBackPress'));
}
