import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function followAppState(changed: () => void): () => void {
  const subscription = AppState.addEventListener('change', changed);
  return () => subscription.remove();
}

/** Whether this screen is on top, with the app in front. */
export function useIsSeen(): boolean {
  const inForeground = useSyncExternalStore(followAppState, () => AppState.currentState === 'active');
  return useIsFocused() && inForeground;
}
