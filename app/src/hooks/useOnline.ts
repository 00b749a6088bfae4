import { useSyncExternalStore } from 'react';

import { connectionChanged, isOnline } from '@/api/connection';

/** False with no network, and while the server is unreachable or slow. It recovers by itself. */
export function useOnline(): boolean {
  return useSyncExternalStore(connectionChanged.listen, isOnline);
}
