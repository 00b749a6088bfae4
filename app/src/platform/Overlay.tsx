import type { ReactElement } from 'react';
import { Modal, Platform, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

export interface OverlayProps {
  label: string;
  onClose: () => void;
  /** False while it is closed. */
  children: ReactElement | false;
}

/**
 * A window above the app. A Modal brings Android's back button. iOS presents one modal at a time, so it gets an
 * overlay. That also covers the system's own pickers, so close it before opening one.
 */
export function Overlay({ label, onClose, children }: OverlayProps): ReactElement | null {
  if (!children) return null;
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
        <View className="flex-1" onAccessibilityEscape={onClose}>
          {children}
        </View>
      </FullWindowOverlay>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
