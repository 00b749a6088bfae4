import { useDeferredValue, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { navigationRef } from './navigationRef';

/**
 * Lets a browser paint its answer to a tap before it builds a screen, and then builds that in slices.
 * A phone paints on a thread of its own, and the screen that the app opens on has no tap to answer, so neither waits.
 */
export function AfterFirstFrame({ children }: { children: ReactNode }): ReactNode {
  const built = useDeferredValue(true, Platform.OS !== 'web' || !navigationRef.isReady());
  return built ? children : null;
}
