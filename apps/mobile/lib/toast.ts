import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { i18n } from './i18n';

export interface ToastOptions {
  tone?: 'success' | 'error';
  action?: { label: string; onPress: () => void };
}

const BRIEF_MS = 3000;
const LONG_MS = 8000;

/** A short confirmation or error. It sits beneath an open sheet, so show it after that closes. */
export function showToast(message: string, { tone = 'success', action }: ToastOptions = {}) {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type: 'message',
    text1: message,
    props: { tone, action },
    visibilityTime: action || tone === 'error' ? LONG_MS : BRIEF_MS,
  });
}

export const showSaveFailure = () => showToast(i18n.t('common.saveFailed'), { tone: 'error' });
