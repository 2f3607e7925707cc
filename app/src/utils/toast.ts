import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { describeError } from './describeError';

export interface ToastOptions {
  tone?: 'success' | 'info' | 'danger';
  action?: { label: string; onPress: () => void };
}

export function showToast(message: string, { tone = 'success', action }: ToastOptions = {}): void {
  Toast.show({
    type: 'notice',
    text1: message,
    props: { tone, action },
    visibilityTime: action || tone === 'danger' ? 6000 : 2500,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

export const showError = (error: unknown): void =>
  showToast(describeError(error), { tone: 'danger' });
