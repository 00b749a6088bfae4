const FIRST_DELAY_MS = 1000;

/** Doubles with each failure. Half is random, so phones that lost the server together don't return together. */
export function backoffMs(failures: number, longestMs: number): number {
  const ceiling = Math.min(longestMs, FIRST_DELAY_MS * 2 ** failures);
  return (ceiling / 2) * (1 + Math.random());
}
