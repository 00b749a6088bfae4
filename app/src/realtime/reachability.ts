import type { Endpoint } from '@social-commerce/domain/api/endpoint';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import { connectionChanged, hasNetwork, isOnline, noteConnection, serverWentQuiet } from '@/api/connection';
import { send } from '@/api/http';

import { backoffMs } from './backoff';

const HEALTH: Endpoint = { method: 'GET', path: '/health', summary: 'Whether the server answers' };
const LONGEST_WAIT_MS = 10_000;

/** The outcome lands in the connection state, like that of any request. */
export async function probeServer(): Promise<void> {
  await send(HEALTH, {}).catch(() => undefined);
}

function noteNetwork({ isConnected }: NetworkState): void {
  const wasConnected = hasNetwork();
  noteConnection({ hasNetwork: isConnected !== false });
  if (hasNetwork() && !wasConnected) void probeServer();
}

/** Follows the device's network, and keeps asking a silent server until it answers. Returns how to stop. */
export function watchReachability(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  function planProbe(): void {
    clearTimeout(timer);
    if (isOnline()) failures = 0;
    if (isOnline() || !hasNetwork()) return;
    timer = setTimeout(
      () => {
        void probeServer();
        planProbe();
      },
      backoffMs(failures++, LONGEST_WAIT_MS),
    );
  }

  const stopListening = connectionChanged.listen(planProbe);
  const stopAsking = serverWentQuiet.listen(() => void probeServer());
  const subscription = addNetworkStateListener(noteNetwork);
  void getNetworkStateAsync().then(noteNetwork);
  planProbe();
  return () => {
    clearTimeout(timer);
    stopListening();
    stopAsking();
    subscription.remove();
  };
}
