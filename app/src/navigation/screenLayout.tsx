import type { ReactElement } from 'react';
import { AfterFirstFrame } from '@/components/ui/AfterFirstFrame';
import { ErrorBoundary } from '@/components/ui/ErrorBoundary';

/** What a navigator puts around each of its screens. */
export function screenLayout({ children }: { children: ReactElement }): ReactElement {
  return (
    <ErrorBoundary>
      <AfterFirstFrame>{children}</AfterFirstFrame>
    </ErrorBoundary>
  );
}
