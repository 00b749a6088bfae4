import { NavigationContext } from '@react-navigation/native';
import { createContext, useCallback, useContext, type ContextType } from 'react';

interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export interface AskedQuestion extends Question {
  /** The screen that asks. The question closes when another one covers it. */
  screen: ContextType<typeof NavigationContext>;
}

export type Confirm<Asked = Question> = (question: Asked) => Promise<boolean>;

export const ConfirmContext = createContext<Confirm<AskedQuestion> | null>(null);

/** Asks in a sheet. Closing the sheet in any other way than by its confirm button answers no. */
export function useConfirm(): Confirm {
  const confirm = useContext(ConfirmContext);
  const screen = useContext(NavigationContext);
  if (!confirm) throw new Error('useConfirm needs a ConfirmProvider above it.');
  return useCallback((question) => confirm({ ...question, screen }), [confirm, screen]);
}
