import { useSyncExternalStore } from 'react';

import { connectionChanged, isOnline, isSlow } from '@/api/connection';

/** False with no network, and while the server is unreachable or slow. It recovers by itself. */
export function useOnline(): boolean {
  return useSyncExternalStore(connectionChanged.listen, isOnline);
}

/** A sentence on what is wrong with the connection, while `useOnline` is false. */
export function useOfflineCause(): string {
  return useSyncExternalStore(connectionChanged.listen, isSlow)
    ? 'The connection is slow.'
    : "You're offline.";
}
