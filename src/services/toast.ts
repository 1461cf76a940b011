import { Keyboard } from 'react-native';
import Toast, { type ToastPosition } from 'react-native-toast-message';

export interface ToastExtras {
  undo?: () => void;
}

const DURATION_MS = 4000;
const DURATION_WITH_UNDO_MS = 7000;

/** Shows `message`. `position` defaults to the bottom, or to the top while the keyboard is visible. */
export function showToast(message: string, undo?: () => void, position?: ToastPosition) {
  const props: ToastExtras = { undo };
  Toast.show({
    text1: message,
    position: position ?? (Keyboard.isVisible() ? 'top' : 'bottom'),
    visibilityTime: undo ? DURATION_WITH_UNDO_MS : DURATION_MS,
    props,
  });
}

export function hideToast() {
  Toast.hide();
}
