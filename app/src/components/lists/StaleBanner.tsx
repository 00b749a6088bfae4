import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useOnline } from '@/hooks/useOnline';

import { OfflineBanner } from './OfflineBanner';

/** Goes above cached data, and says so whenever that may be out of date. */
export function StaleBanner({ failed, onRetry }: { failed: boolean; onRetry: () => unknown }): ReactElement {
  if (!useOnline() || !failed) return <OfflineBanner />;
  return (
    <Notice
      tone="warning"
      message="This may be out of date."
      action={{ label: 'Retry', onPress: () => void onRetry() }}
      className="mx-4 my-2"
    />
  );
}
