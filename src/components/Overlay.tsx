import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Modal } from 'react-native';

interface OverlayProps {
  label: string;
  fade?: boolean;
  /** Called for the system's Back, and for Escape. */
  onClose: () => void;
  children: ReactNode;
}

/** A window above its screen that holds the focus. It leaves when a link opens another screen. */
export function Overlay({ label, fade, onClose, children }: OverlayProps) {
  return (
    <Modal
      visible={useIsFocused()}
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={fade ? 'fade' : 'none'}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
