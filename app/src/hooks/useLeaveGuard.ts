import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { useConfirm } from './useConfirm';

/** Asks before a screen with unsaved input closes. After saving, call the result and then navigate. */
export function useLeaveGuard(unsaved: boolean): () => void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const saved = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    const leave =
      saved.current ||
      (await confirm({
        title: 'Discard your changes?',
        message: "What you entered here hasn't been saved.",
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        destructive: true,
      }));
    if (leave) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (Platform.OS !== 'web' || !unsaved) return;
    const ask = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [unsaved]);

  return useCallback(() => {
    saved.current = true;
  }, []);
}
