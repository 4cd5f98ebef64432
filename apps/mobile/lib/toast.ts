import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { i18n } from './i18n';

export interface ToastOptions {
  tone?: 'success' | 'error';
  action?: { label: string; onPress: () => void };
  /** The top is the default, because the foot of some screens holds the disclaimer. */
  position?: 'top' | 'bottom';
  /** Called once, when this toast hides or another takes its place. */
  onGone?: () => void;
}

const BRIEF_MS = 3000;
const LONG_MS = 8000;

let onCurrentGone: (() => void) | undefined;

function endCurrent() {
  onCurrentGone?.();
  onCurrentGone = undefined;
}

/** A short confirmation or error. It sits beneath an open sheet, so show it after that closes. */
export function showToast(message: string, options: ToastOptions = {}) {
  const { tone = 'success', position = 'top', action, onGone } = options;
  endCurrent();
  onCurrentGone = onGone;
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type: 'message',
    text1: message,
    props: { tone, action },
    position,
    visibilityTime: action || tone === 'error' ? LONG_MS : BRIEF_MS,
    onHide: endCurrent,
  });
}

export const hideToast = () => Toast.hide();

export const showSaveFailure = () => showToast(i18n.t('common.saveFailed'), { tone: 'error' });
