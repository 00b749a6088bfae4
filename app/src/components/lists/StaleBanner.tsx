import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useOnline } from '@/hooks/useOnline';

import { OfflineBanner } from './OfflineBanner';

interface Props {
  failed: boolean;
  onRetry: () => unknown;
  offlineMessage?: string;
}

/** Goes above cached data, and says so whenever that may be out of date. */
export function StaleBanner({ failed, onRetry, offlineMessage }: Props): ReactElement {
  if (!useOnline() || !failed) return <OfflineBanner message={offlineMessage} />;
  return (
    <Notice
      tone="warning"
      message="This may be out of date."
      action={{ label: 'Retry', onPress: () => void onRetry() }}
      className="mx-4 my-2"
    />
  );
}
