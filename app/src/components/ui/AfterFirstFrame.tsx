import { startTransition, useEffect, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';

/**
 * Lets a browser paint its answer to a tap before it builds something large, and then builds that in slices.
 * A phone paints on a thread of its own, so it has no need to wait.
 */
export function AfterFirstFrame({ children }: { children: ReactNode }): ReactNode {
  const [painted, setPainted] = useState(Platform.OS !== 'web');
  useEffect(() => {
    const frame = requestAnimationFrame(() => startTransition(() => setPainted(true)));
    return () => cancelAnimationFrame(frame);
  }, []);
  return painted ? children : null;
}
