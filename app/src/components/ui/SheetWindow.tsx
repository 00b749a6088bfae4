import type { ReactElement, ReactNode } from 'react';
import { Modal, Platform, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

interface Props {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/**
 * Lifts a sheet above the app while it stays in its screen's React tree, with that screen's contexts.
 * A Modal brings Android's back button, and Escape and a focus trap on the web. iOS presents one
 * modal at a time, so it gets an overlay.
 */
export function SheetWindow({ label, onClose, children }: Props): ReactElement {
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
