import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, type ReactElement, type ReactNode } from 'react';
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
 * modal at a time, so it gets an overlay. That also covers the system's own pickers, so close it before opening one.
 */
export function SheetWindow({ label, onClose, children }: Props): ReactElement {
  // A tapped notification or a link opens a screen beneath the sheet.
  const screen = useContext(NavigationContext);
  useEffect(() => screen?.addListener('blur', onClose), [screen, onClose]);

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
