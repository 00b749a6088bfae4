import { useSyncExternalStore } from 'react';

import { serverNow } from '@/api/serverClock';

// Faster than a second, so that timer drift never makes a countdown skip a number.
const TICK_MS = 250;

const listeners = new Set<() => void>();
let ticker: ReturnType<typeof setInterval> | undefined;

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  ticker ??= setInterval(() => listeners.forEach((tick) => tick()), TICK_MS);
  return (): void => {
    listeners.delete(listener);
    if (listeners.size > 0) return;
    clearInterval(ticker);
    ticker = undefined;
  };
}

/** Whole seconds until `endsAt` by the server's clock, and 0 from then on. All countdowns share one timer. */
export function useSecondsLeft(endsAt: string): number {
  return useSyncExternalStore(subscribe, () =>
    Math.max(0, Math.ceil((Date.parse(endsAt) - serverNow()) / 1000)),
  );
}
