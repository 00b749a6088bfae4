import { createContext, useContext } from 'react';
import type { NoticeTone } from '@/components/ui/Notice';

export type ShowToast = (message: string, tone?: NoticeTone) => void;

export const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (!showToast) throw new Error('useToast needs a ToastProvider above it.');
  return showToast;
}
