import { AccessibilityInfo, Keyboard } from 'react-native';
import Toast from 'react-native-toast-message';

import { getErrorText } from './errorText';

const TOAST_DURATION_MS = 5_000;

export interface ToastActions {
  onUndo?: () => void;
}

export function showSuccessToast(message: string, actions: ToastActions = {}): void {
  showToast('success', message, actions);
}

export function showWarningToast(message: string): void {
  showToast('error', message, {});
}

export function showErrorToast(error: unknown): void {
  showWarningToast(getErrorText(error));
}

export function hideToast(): void {
  Toast.hide();
}

function showToast(type: 'success' | 'error', message: string, actions: ToastActions) {
  // On Android the keyboard would cover the toast.
  Keyboard.dismiss();
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({ type, text1: message, props: actions, visibilityTime: TOAST_DURATION_MS });
}
