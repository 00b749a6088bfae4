import type { ReactElement } from 'react';
import { ErrorBoundary } from '@/components/ui/ErrorBoundary';
import { AfterFirstFrame } from './AfterFirstFrame';
import { OpeningAhead } from './OpeningAhead';

/** What a navigator puts around each of its screens. */
export function screenLayout({ children }: { children: ReactElement }): ReactElement {
  return (
    <ErrorBoundary>
      <AfterFirstFrame>
        <OpeningAhead>{children}</OpeningAhead>
      </AfterFirstFrame>
    </ErrorBoundary>
  );
}
