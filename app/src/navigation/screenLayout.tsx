import type { ReactElement } from 'react';
import { ErrorBoundary } from '@/components/ui/ErrorBoundary';
import { AfterFirstFrame } from './AfterFirstFrame';

/** What a navigator puts around each of its screens. */
export function screenLayout({ children }: { children: ReactElement }): ReactElement {
  return (
    <ErrorBoundary>
      <AfterFirstFrame>{children}</AfterFirstFrame>
    </ErrorBoundary>
  );
}
