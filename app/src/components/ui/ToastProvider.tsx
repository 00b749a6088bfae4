import { useCallback, useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { ToastContext, type ShowToast } from '@/hooks/useToast';
import { Notice, type NoticeTone } from './Notice';

const SHOWN_MS = 3000;
const READING_MS_PER_CHARACTER = 40;

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [toast, setToast] = useState<{ message: string; tone: NoticeTone }>();
  const insets = useSafeAreaInsets();
  const show = useCallback<ShowToast>((message, tone = 'success') => setToast({ message, tone }), []);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => setToast(undefined),
      SHOWN_MS + toast.message.length * READING_MS_PER_CHARACTER,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  // At the top, neither the keyboard nor a sheet covers it.
  const banner = toast && (
    <View pointerEvents="none" className="absolute inset-x-4" style={{ top: insets.top + 64 }}>
      <Notice {...toast} />
    </View>
  );
  return (
    <ToastContext value={show}>
      {children}
      {banner && Platform.OS === 'ios' ? (
        <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>{banner}</FullWindowOverlay>
      ) : (
        banner
      )}
    </ToastContext>
  );
}
