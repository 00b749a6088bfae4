import type { ReactElement } from 'react';

import { toApiError } from '@/api/errors';
import { ErrorCard } from '@/components/ui/ErrorCard';

import { DeadEnd } from './DeadEnd';

const GONE_STATUSES = [403, 404];

export function LoadFailure({ error, onRetry }: { error: unknown; onRetry: () => unknown }): ReactElement {
  const { status, message } = toApiError(error);
  if (GONE_STATUSES.includes(status)) {
    return <DeadEnd icon="visibility-off" title="Not available" message={message} />;
  }
  return <ErrorCard message={message} onRetry={() => void onRetry()} />;
}
