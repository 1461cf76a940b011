import Toast from 'react-native-toast-message';

export interface ToastExtras {
  undo?: () => void;
}

/** Shows a short confirmation. One that can be undone stays long enough to reach for it. */
export function showToast(message: string, undo?: () => void) {
  const props: ToastExtras = { undo };
  Toast.show({ type: 'plain', text1: message, visibilityTime: undo ? 7000 : 4000, props });
}

export function hideToast() {
  Toast.hide();
}
