import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { getErrorMessage } from './errorMessages';

const TOAST_DURATIONS_MS = { success: 2500, error: 5000 };

export function showToast(type: 'success' | 'error', message: string): void {
  Toast.show({ type, text1: message, visibilityTime: TOAST_DURATIONS_MS[type] });
  AccessibilityInfo.announceForAccessibility(message);
  void notificationAsync(
    type === 'success' ? NotificationFeedbackType.Success : NotificationFeedbackType.Error,
  );
}

export function showErrorToast(error: unknown): void {
  showToast('error', getErrorMessage(error));
}
