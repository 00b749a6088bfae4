import type { ReactElement } from 'react';

import { toApiError } from '@/api/errors';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorCard } from '@/components/ui/ErrorCard';

const GONE_STATUSES = [403, 404];

export function LoadFailure({ error, onRetry }: { error: unknown; onRetry: () => unknown }): ReactElement {
  const { status, message } = toApiError(error);
  if (GONE_STATUSES.includes(status)) {
    return <EmptyState icon="visibility-off" title="Not available" message={message} />;
  }
  return <ErrorCard message={message} onRetry={() => void onRetry()} />;
}
