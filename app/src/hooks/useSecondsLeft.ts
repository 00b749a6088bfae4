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

/** Reads the server's time at each tick, and renders again only when the reading changes. All share one timer. */
export function useAtServerTime<Reading extends string | number | boolean>(
  read: (nowMs: number) => Reading,
): Reading {
  return useSyncExternalStore(subscribe, () => read(serverNow()));
}

/** Whole seconds until `endsAt` by the server's clock, and 0 from then on. */
export function useSecondsLeft(endsAt: string): number {
  return useAtServerTime((nowMs) => Math.max(0, Math.ceil((Date.parse(endsAt) - nowMs) / 1000)));
}

/** For a screen that must change at a deadline, but not each second before it. */
export function useHasPassed(moment: string | null | undefined): boolean {
  return useAtServerTime((nowMs) => typeof moment === 'string' && Date.parse(moment) <= nowMs);
}
