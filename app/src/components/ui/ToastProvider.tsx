import { useCallback, useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { ToastContext, type ShowToast } from '@/hooks/useToast';
import { ShownToastContext, ToastOutlet, type Toast } from './ToastOutlet';

const SHOWN_MS = 3000;
const READING_MS_PER_CHARACTER = 40;

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [toast, setToast] = useState<Toast>();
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

  return (
    <ToastContext value={show}>
      <ShownToastContext value={toast}>
        {children}
        <ToastOutlet />
      </ShownToastContext>
    </ToastContext>
  );
}
