import { useNavigation } from '@react-navigation/native';
import { useMemo, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

interface Sight {
  /** Whether this screen is on top, with the app in front. */
  isSeen: () => boolean;
  /** Returns the function that stops listening. */
  listen: (changed: () => void) => () => void;
}

/** For a part too large to draw again at each tap that leaves its screen or returns to it. */
export function useSight(): Sight {
  const navigation = useNavigation();
  return useMemo(
    () => ({
      isSeen: () => navigation.isFocused() && AppState.currentState === 'active',
      listen(changed): () => void {
        const appState = AppState.addEventListener('change', changed);
        const stops = [navigation.addListener('focus', changed), navigation.addListener('blur', changed)];
        return () => {
          appState.remove();
          stops.forEach((stop) => stop());
        };
      },
    }),
    [navigation],
  );
}

export function useIsSeen(): boolean {
  const { listen, isSeen } = useSight();
  return useSyncExternalStore(listen, isSeen);
}
